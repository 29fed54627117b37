module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`, which Metro turns into a fetch of the screen's code.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
