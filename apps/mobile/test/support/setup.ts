import { cleanup, configure } from '@testing-library/react-native/pure';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Node has these and Hermes does not, so code that needs one must fail here as on a phone.
for (const name of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}

configure({ asyncUtilTimeout: 15_000 });

// Testing Library's own hook yields to the event loop before it unmounts, so a timer of the tab
// navigator can update state outside `act`. Importing from `/pure` registers this hook first.
afterEach(() => cleanup());
