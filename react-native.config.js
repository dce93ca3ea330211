module.exports = {
  // After changing a font, run `npx react-native-asset`.
  assets: ['./src/assets/fonts'],
};
