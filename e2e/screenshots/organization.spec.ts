import type { Page } from '@playwright/test';

import { API_URL } from '../environment';
import { expect, test } from '../fixtures';
import {
  addDomain,
  addMember,
  createDomain,
  createOrganization,
  inviteMember,
  openOrganization,
  openSsoSettings,
  saveProvider,
  signInAtProvider,
  submitEmail,
  verifyDomain,
} from '../support/organization';
import { captureScreen } from './capture';
import { testDataStates } from './dataStates';

const ARABIC_NAME = 'أميرة عبد الرحمن حداد';

async function waitForToastToClose(page: Page): Promise<void> {
  await expect(page.getByRole('status')).toBeHidden({ timeout: 10_000 });
}

testDataStates('organization', async ({ page, signIn, interceptRequests }) => {
  await createOrganization(await signIn({ plan: 'enterprise' }));
  await interceptRequests();
  await page.reload();
  await openOrganization(page);
});

testDataStates('sso', async ({ page, signIn, interceptRequests }) => {
  await createOrganization(await signIn({ plan: 'enterprise' }));
  await page.reload();
  await openOrganization(page);
  await expect(page.getByText('1 member')).toBeVisible();
  await interceptRequests();
  await openSsoSettings(page);
});

test('organisation introduction', async ({ page, signIn }) => {
  await signIn({ plan: 'enterprise' });
  await openOrganization(page);
  await expect(page.getByRole('button', { name: 'Create organisation' })).toBeVisible();
  await captureScreen(page, 'organization-introduction');
});

test('organisation invitation', async ({ page, signIn, createAccount }) => {
  const admin = await createAccount({ plan: 'enterprise', displayName: ARABIC_NAME });
  await createOrganization(admin);
  await inviteMember(admin, (await signIn({ plan: null, displayName: 'Lena Vogel' })).email);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
  await captureScreen(page, 'organization-invitation');

  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByText('120,000')).toBeVisible();
  await openOrganization(page);
  await expect(page.getByText('2 members')).toBeVisible();
  await waitForToastToClose(page);
  await captureScreen(page, 'organization-member');
});

test('organisation admin and audit log', async ({ page, signIn, createAccount }) => {
  const domain = createDomain();
  const admin = await signIn({
    plan: 'enterprise',
    displayName: 'Hana Sato',
    email: `hana@${domain}`,
  });
  await createOrganization(admin);
  const maria = await createAccount({ displayName: 'María Ruiz', email: `maria@${domain}` });
  const beto = await createAccount({ displayName: 'Beto Okafor', email: `beto@${domain}` });
  await addMember(admin, maria);
  await addMember(admin, beto);
  await inviteMember(admin, `lena@${domain}`);
  await page.reload();
  await openOrganization(page);
  await expect(page.getByText('3 members')).toBeVisible();
  await captureScreen(page, 'organization-admin');

  await page.getByRole('button', { name: /^lena@/ }).click();
  await captureScreen(page, 'organization-invitation-options');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /^María/ }).click();
  await captureScreen(page, 'organization-member-options');
  await page.getByRole('button', { name: /^Make an admin/ }).click();
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
  await waitForToastToClose(page);
  await page.getByRole('button', { name: 'Invite a member' }).click();
  await captureScreen(page, 'organization-invite');
  await page.getByRole('button', { name: 'Close' }).click();

  await beto.api.post('/translations', {
    data: { text: 'Good morning', sourceLang: 'en', targetLang: 'es' },
  });
  await beto.api.get('/audit-events');
  await maria.api.get('/audit-events/export');
  await page.getByRole('button', { name: /^Audit log/ }).click();
  await expect(page.getByText('Made María Ruiz an admin')).toBeVisible();
  await captureScreen(page, 'audit-log');

  await page.getByText('Made María Ruiz an admin').click();
  await captureScreen(page, 'audit-event');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Member', exact: true }).click();
  await captureScreen(page, 'audit-members');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Date', exact: true }).click();
  await captureScreen(page, 'audit-dates');
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await page.getByRole('button', { name: 'Show these dates' }).click();
  await expect(page.getByText('No matching activity')).toBeVisible();
  await captureScreen(page, 'audit-no-match');
});

test('organisation whose plan has ended', async ({ page, signIn }) => {
  await createOrganization(await signIn({ plan: 'enterprise', displayName: 'Hana Sato' }));
  await page.route(`${API_URL}/organization`, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isPlanActive: false } });
  });
  await page.reload();
  await openOrganization(page);
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await captureScreen(page, 'organization-plan-ended');
});

test('audit log after the loss of the admin role', async ({ page, signIn, createAccount }) => {
  const owner = await createAccount({ plan: 'enterprise' });
  await createOrganization(owner);
  const admin = await signIn();
  await addMember(owner, admin, 'admin');
  await page.reload();
  await openOrganization(page);
  await page.getByRole('button', { name: /^Audit log/ }).click();
  await expect(page.getByText('Joined the organisation')).toBeVisible();

  await owner.api.delete(`/organization/admins/${admin.id}`);

  await expect(page.getByText('For admins only')).toBeVisible();
  await captureScreen(page, 'audit-log-admins-only');
});

test('single sign-on', async ({ page, openDevice }) => {
  const domain = createDomain();
  const { page: adminPage, account: admin } = await openDevice({ plan: 'enterprise' });
  await createOrganization(admin);
  await adminPage.reload();
  await openOrganization(adminPage);
  await openSsoSettings(adminPage);
  await expect(adminPage.getByLabel('Issuer URL')).toBeVisible();
  await captureScreen(adminPage, 'sso-provider');

  await saveProvider(adminPage, admin);
  await addDomain(adminPage, domain);
  await captureScreen(adminPage, 'sso-domain');
  await verifyDomain(adminPage, admin);
  await signInAtProvider(adminPage, 'Run test', `it@${domain}`);
  await expect(adminPage.getByText('On, optional')).toBeVisible();
  await waitForToastToClose(adminPage);
  await captureScreen(adminPage, 'sso-on');

  await submitEmail(page, `lena@${domain}`);
  await expect(page.getByRole('button', { name: 'Use single sign-on' })).toBeVisible();
  await captureScreen(page, 'sign-in-sso');
  await signInAtProvider(page, 'Use single sign-on', `lena@${domain}`);
  await expect(page.getByText('You’re not a member yet.')).toBeVisible();
  await captureScreen(page, 'sign-in-sso-not-invited');
});
