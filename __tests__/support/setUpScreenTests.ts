import '@shopify/flash-list/jestSetup';

import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// In fake time: `waitFor` and `findBy` advance the timers by 50 ms for each attempt.
configure({ asyncUtilTimeout: 10_000 });
