import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '../../src/design';
import { renderComponent } from '../support/render';

test('a crashed screen can be reopened', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function FragileScreen() {
    if (isBroken) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderComponent(<FragileScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  isBroken = false;

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Recovered')).toBeVisible();
});
