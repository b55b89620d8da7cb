const { withNativewind } = require('nativewind/metro');

const nativewind = require(
  withNativewind({}, { disableTypeScriptGeneration: true }).transformerPath,
);

// Phones would take 1rem as 14 points. NativeWind does not pass its own `inlineRem` option on.
exports.cssOptions = { inlineRem: 16 };

exports.transform = (config, projectRoot, file, data, options) =>
  nativewind.transform(config, projectRoot, file, data, {
    ...options,
    reactNativeCSS: exports.cssOptions,
  });
