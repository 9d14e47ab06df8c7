import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Text } from '../../src/design/Text';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Ibuprofen كل يوم', '\u200fIbuprofen كل يوم'],
  ['Ibuprofen', 'Ibuprofen'],
])('marks %s as right-to-left on Android only if it has Arabic', async (text, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await render(<Text language="ar">{text}</Text>);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
