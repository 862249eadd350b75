module.exports = {
  dependencies: {
    // iOS scans with AVFoundation: this package's ML Kit has no arm64 simulator binary.
    'react-native-vision-camera-barcode-scanner': {
      platforms: { ios: null },
    },
  },
};
