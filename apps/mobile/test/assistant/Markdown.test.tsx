import { screen, userEvent } from '@testing-library/react-native';

import { Markdown } from '../../src/assistant/Markdown';
import { renderComponent } from '../support/render';

test('HTML is shown as its source text', async () => {
  await renderComponent(<Markdown text="<img src=x onerror=alert(1)>" />);

  expect(await screen.findByText('<img src=x onerror=alert(1)>')).toBeOnTheScreen();
});

test('a remote image is replaced by its description', async () => {
  await renderComponent(<Markdown text="![A map](https://example.test/map.png)" />);

  expect(await screen.findByText('A map')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('example.test');
});

test('a link with another scheme than http or https is plain text', async () => {
  await renderComponent(<Markdown text="[Call](tel:123)" />);

  expect(await screen.findByText('Call')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('each paragraph takes the direction of its own text', async () => {
  await renderComponent(<Markdown text={'Say this:\n\nأين المحطة؟'} />);

  expect(await screen.findByText('أين المحطة؟')).toHaveStyle({ textAlign: 'right' });
  expect(screen.getByText('Say this:')).not.toHaveStyle({ textAlign: 'right' });
});

test('pressing a link shows its address without opening it', async () => {
  const { services } = await renderComponent(<Markdown text="[Docs](https://example.test)" />);

  await userEvent.press(await screen.findByRole('link', { name: 'Docs' }));

  expect(await screen.findByText('https://example.test')).toBeOnTheScreen();
  expect(services.links.openUrl).not.toHaveBeenCalled();
});

test('a link opens after its address is confirmed', async () => {
  const { services } = await renderComponent(<Markdown text="[Docs](https://example.test)" />);
  await userEvent.press(await screen.findByRole('link', { name: 'Docs' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Open' }));

  expect(services.links.openUrl).toHaveBeenCalledWith('https://example.test');
});
