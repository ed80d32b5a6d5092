module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Metro handles `import()` itself, and Jest cannot.
  plugins: api.caller((caller) => caller?.bundler === 'jest')
    ? ['@babel/plugin-transform-dynamic-import']
    : [],
});
