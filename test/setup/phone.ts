import '@shopify/flash-list/jestSetup';
import '@shopify/react-native-skia/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// expo-router's testing library would put a mock without shared values in Reanimated's place.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// A file in test/stand-ins that is named after a dependency takes that dependency's place.
const standIns = join(__dirname, '../stand-ins');
for (const file of readdirSync(standIns, { recursive: true, encoding: 'utf8' })) {
  const name = file.replaceAll('\\', '/').replace(/\.tsx?$/, '');
  if (name in dependencies) jest.doMock(name, () => jest.requireActual(join(standIns, file)));
}
