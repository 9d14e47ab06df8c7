import { expect, test } from './fixtures';
import { createTextSessions } from './support/history';
import { getVisibleText } from './support/locators';
import { openSettings, setBillingOutcome } from './support/settings';
import { submitText } from './support/text';

const THOUSAND_CHARACTERS = 'The train is late.  '.repeat(50).replace(/ $/, '!');

test('acceptance check 2: too few tokens block a translation and open the pack offer', async ({
  page,
  signIn,
}) => {
  const { api } = await signIn({ plan: 'personal', tokenBalance: 3 });

  await submitText(page, THOUSAND_CHARACTERS);

  await expect(page.getByRole('heading', { name: 'Not enough tokens' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^2,000 tokens/ })).toBeVisible();
  expect((await (await api.get('/me')).json()).subscription.tokenBalance).toBe(3);
});

test('buying a pack completes the blocked translation', async ({ page, signIn }) => {
  const { api } = await signIn({ plan: 'personal', tokenBalance: 3 });
  await submitText(page, THOUSAND_CHARACTERS);

  await page.getByRole('button', { name: 'Buy for $2.99' }).click();

  await expect(getVisibleText(page, /^El tren/)).toBeVisible();
  expect((await (await api.get('/me')).json()).subscription.tokenBalance).toBe(3 + 2000 - 10);
});

test('subscribing grants the monthly tokens of the plan', async ({ page, signIn }) => {
  await signIn({ plan: 'trial', tokenBalance: 0 });
  await submitText(page, 'good morning');
  await page.getByRole('button', { name: 'See plans' }).click();

  await page.getByRole('button', { name: 'Subscribe to Pro' }).click();

  await page.getByText('Your plan is active').waitFor();
  await page.reload();
  await expect(page.getByLabel('Balance: 35,000 tokens')).toBeVisible();
});

test('a cancelled purchase leaves the offer open and adds nothing', async ({ page, signIn }) => {
  await setBillingOutcome(page, 'cancelled');
  const { api } = await signIn({ plan: 'personal', tokenBalance: 3 });
  await submitText(page, THOUSAND_CHARACTERS);

  await page.getByRole('button', { name: 'Buy for $2.99' }).click();

  await expect(page.getByRole('button', { name: 'Buy for $2.99' })).toBeEnabled();
  expect((await (await api.get('/me')).json()).subscription.tokenBalance).toBe(3);
});

test('a failed purchase is explained', async ({ page, signIn }) => {
  await setBillingOutcome(page, 'failure');
  await signIn({ plan: 'personal', tokenBalance: 3 });
  await submitText(page, THOUSAND_CHARACTERS);

  await page.getByRole('button', { name: 'Buy for $2.99' }).click();

  await expect(page.getByText('The purchase didn’t go through.')).toBeVisible();
});

test('restoring grants a plan that the server had not received', async ({ page, signIn }) => {
  await setBillingOutcome(page, 'pending');
  await signIn({ plan: 'trial' });
  await openSettings(page, 'Choose a plan');
  await page.getByRole('button', { name: 'Subscribe to Pro' }).click();
  await page.getByText('Your purchase is waiting for approval.').waitFor();

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText('35,000tokens left')).toBeVisible();
});

test('a storage add-on raises the quota', async ({ page, signIn }) => {
  await signIn({ plan: 'personal' });
  await openSettings(page, /^Storage/);

  await page.getByRole('button', { name: 'Buy for $4.99' }).click();

  await expect(page.getByText('0 KB of 6 GB used')).toBeVisible();
});

test('an expired plan opens the Plan picker, and subscribing returns to Home', async ({
  page,
  signIn,
}) => {
  await signIn({ plan: 'personal', isPlanExpired: true });

  await page.getByRole('button', { name: 'Subscribe to Personal' }).click();

  await expect(page.getByLabel('Balance: 10,000 tokens')).toBeVisible();
});

test('an expired plan leaves History readable', async ({ page, signIn, createAccount }) => {
  const account = await createAccount();
  await createTextSessions(account, ['Good morning']);
  await signIn({ email: account.email, isPlanExpired: true });

  await page.getByRole('button', { name: 'Open History' }).click();
  await page.getByRole('button', { name: /Good morning/ }).click();

  await expect(page.getByRole('button', { name: /^Delete/ })).toBeVisible();
  await expect(getVisibleText(page, /^Buenos días/)).toBeVisible();
});

test('an account with an expired plan exports its data', async ({ page, signIn }) => {
  await signIn({ isPlanExpired: true });
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettings(page, 'Export my data');

  await page.getByRole('button', { name: 'Prepare export' }).click();

  await expect(page.getByRole('button', { name: 'Save export' })).toBeVisible();
});

test('an account with an expired plan can be deleted', async ({ page, signIn }) => {
  await signIn({ isPlanExpired: true });
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettings(page, 'Delete account');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
});
