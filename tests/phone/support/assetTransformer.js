const path = require('node:path');

/** Registers an asset as Metro does. jest-expo's own transformer makes every asset the same number. */
module.exports = {
  process(_source, file) {
    const { name, ext } = path.parse(file);
    const asset = { name, type: ext.slice(1), hash: name, httpServerLocation: '/assets', scales: [1] };
    return {
      code: `module.exports = require('@react-native/assets-registry/registry').registerAsset(${JSON.stringify(asset)});`,
    };
  },
};
