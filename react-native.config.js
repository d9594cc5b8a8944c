module.exports = {
  dependencies: {
    // Only dev/phone uses notifee. Android autolinks into every build type, so android/app links it by hand.
    '@notifee/react-native': {
      platforms: { android: null, ios: { configurations: ['Debug'] } },
    },
  },
};
