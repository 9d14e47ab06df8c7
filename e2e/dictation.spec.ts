import { expect, test } from './fixtures';

test('the bubble is set up from Home, and the server records the disclosure', async ({
  page,
  signIn,
}) => {
  const account = await signIn();
  page.on('dialog', dialog => dialog.accept());

  await page.getByRole('button', { name: /Dictation bubble/ }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await page.getByRole('button', { name: 'Open accessibility settings' }).click();

  await expect(page.getByText('How it works')).toBeVisible();
  const response = await account.api.get('/dictation/preference');
  expect(await response.json()).toMatchObject({
    enabled: true,
    disclosureAcceptedAt: expect.any(String),
  });
});
