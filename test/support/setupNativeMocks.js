import { configure } from '@testing-library/react-native';
import { Platform, ReactNativeVersion, TextInput } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 1000.0, which sends React Navigation down a path that no phone takes.
const { major, minor, patch } = ReactNativeVersion;
Platform.constants.reactNativeVersion = { major, minor, patch };

// The preset's TextInput lacks this method of the real one.
TextInput.prototype.setSelection = jest.fn();

// React captures a stack for every element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// React reads this clock for every fiber, and the preset's jest.fn would record each call.
performance.now = jest.now;

// The timeout is in fake time, so a slow machine does not reach it.
configure({ asyncUtilTimeout: 3000 });

function resetClock() {
  jest.useFakeTimers({ now: new Date('2027-01-11T08:00:00-03:00') });
}

beforeAll(resetClock);
beforeEach(resetClock);
