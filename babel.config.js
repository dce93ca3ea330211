module.exports = {
  // These leave out boilerplate that only guards against misuse, in every module and class.
  assumptions: { enumerableModuleMeta: true, noClassCalls: true },
  presets: [
    [
      'module:@react-native/babel-preset',
      // Given the runtime's version, Babel imports its helpers instead of copying them into each module.
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
};
