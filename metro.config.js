const { getDefaultConfig } = require('expo/metro-config');

// Every release bundle passes through here, whether made by `expo export` or by a native build.
const isRelease = process.env.NODE_ENV === 'production' && !process.env.ALLOW_STAND_IN;
if (isRelease && require('./assets/generated/catalogue.json').isStandIn) {
  throw new Error(
    'A release needs the exam lists and recordings, not the stand-in course. See docs/content.md.',
  );
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('bin');
config.resolver.blockList = [
  config.resolver.blockList,
  new RegExp(`^${__dirname.replace(/[^\w/]/g, '\\$&')}.(?:\\.cache|dist)\\b`),
].flat();

module.exports = config;
