// expo-file-system's own JavaScript, on a stand-in for its native module.
jest.mock('../../node_modules/expo-file-system/build/ExpoFileSystem', () =>
  jest.requireActual('./native/file-system'),
);

module.exports = jest.requireActual('expo-file-system');
