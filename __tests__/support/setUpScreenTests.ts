import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';
import ReactNative from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// Testing Library reads this getter for every element of a query, and each read is a `require`.
Object.defineProperty(ReactNative, 'StyleSheet', { value: ReactNative.StyleSheet });

// In fake time: `waitFor` and `findBy` advance the timers by 50 ms for each attempt.
configure({ asyncUtilTimeout: 10_000 });
