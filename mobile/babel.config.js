// Expo's preset; Jest's native project needs it in a file.
module.exports = { presets: ['babel-preset-expo'] };
