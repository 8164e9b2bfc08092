const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ENGINE = path.join(__dirname, 'src/services/engine');

// Inline requires would put a call in front of every imported name in the engine's inner loops.
const blockList = Object.fromEntries(
  readdirSync(ENGINE, { recursive: true }).map(file => [path.join(ENGINE, file), true]),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: false, inlineRequires: { blockList } },
    }),
  },
});
