// Stands in for global.css. Jest's transforms cannot wait for Tailwind, so the run's setup compiles it.
const { StyleCollection } = require('react-native-css/native-internal');

StyleCollection.inject(JSON.parse(process.env.NATIVE_STYLES));
