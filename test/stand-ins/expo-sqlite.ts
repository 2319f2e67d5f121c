// expo-sqlite's own JavaScript, on a stand-in for its native module.
jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
  jest.requireActual('./native/sqlite'),
);
// This would open a socket to the developer tools.
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync: async () => undefined,
  unregisterDatabaseForDevToolsAsync: async () => undefined,
}));

module.exports = jest.requireActual('expo-sqlite');
