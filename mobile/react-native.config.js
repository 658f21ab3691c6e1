// CarPlay is not set up, so the car library's native code is linked on Android alone.
const androidOnly = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@iternio/react-native-auto-play': androidOnly,
    'react-native-nitro-modules': androidOnly,
  },
};
