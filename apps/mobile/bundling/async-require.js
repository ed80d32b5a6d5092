// What `import()` compiles to. A phone has every module already; a browser downloads them.
module.exports =
  process.env.EXPO_OS === 'web'
    ? require('./shared-chunk')
    : require('expo/internal/async-require-module');
