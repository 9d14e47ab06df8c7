import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Text } from '../../src/design/Text';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ar', '\u200fIbuprofen'],
  ['es', 'Ibuprofen'],
])('sets the base direction on Android from the language %s', async (language, expected) => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await render(<Text language={language}>Ibuprofen</Text>);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
