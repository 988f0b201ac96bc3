/** Expo's preset, for Metro and Jest alike. */
module.exports = { presets: ["babel-preset-expo"] };
