module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` does not exist.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
