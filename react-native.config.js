module.exports = {
  dependencies: {
    // The package ships a podspec but has no native source files.
    'react-native-render-html': { platforms: { ios: null } },
  },
};
