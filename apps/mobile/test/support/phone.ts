// What every test's phone has. A test that asserts on a native module mocks that one itself.
import { cleanup, configure } from '@testing-library/react-native';
import { AppState } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));

Object.assign(globalThis, { WebSocket: require('ws'), IS_REACT_ACT_ENVIRONMENT: false });
AppState.currentState = 'active';
configure({ asyncUtilTimeout: 20_000 });

// A real server answers when it likes, so its replies cannot be wrapped in act().
const printError = console.error;
console.error = (message, ...rest) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message)))
    printError(message, ...rest);
};

afterEach(async () => {
  cleanup();
  const { account } = require('@/lib/stores');
  account.setState({ user: null, expired: false, serverUrl: null });
  await require('@react-native-async-storage/async-storage').clear();
});
