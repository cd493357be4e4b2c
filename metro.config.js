const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const GENERATION_DIRECTORY = path.join(__dirname, 'src/generation');

/**
 * An inline require looks its module up on every call, which costs the question
 * generator a tenth of its time. The generator as a whole still loads on first
 * use, and each language through `import()`.
 */
function createInlineRequiresBlockList() {
  return Object.fromEntries(
    readdirSync(GENERATION_DIRECTORY, { recursive: true }).map(relativePath => [
      path.join(GENERATION_DIRECTORY, relativePath),
      true,
    ]),
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: {
        inlineRequires: { blockList: createInlineRequiresBlockList() },
      },
    }),
  },
});
