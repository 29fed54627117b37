module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run `import()`, with which the website fetches each screen's code.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
