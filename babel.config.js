/** pdf.js reads `import.meta`, which Hermes cannot parse. */
function removeImportMeta({ types }) {
  return {
    visitor: {
      MetaProperty(path) {
        if (path.node.meta.name === 'import') {
          path.replaceWith(types.objectExpression([]));
        }
      },
    },
  };
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-class-static-block', // pdf.js
    '@babel/plugin-transform-export-namespace-from', // zod
    removeImportMeta,
    'react-native-worklets/plugin', // Must be last.
  ],
  env: {
    // Metro implements `import()`; Jest's CommonJS runtime does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
