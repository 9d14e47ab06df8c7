import { expect, test } from '../fixtures';
import {
  addDomain,
  addMember,
  createDomain,
  createOrganization,
  inviteMember,
  openOrganization,
  proveDomain,
  saveProvider,
  signInAtProvider,
  submitEmail,
} from '../support/organization';
import { captureScreen } from './capture';

test('organisation introduction', async ({ page, signIn }) => {
  await signIn({ plan: 'enterprise' });
  await openOrganization(page);
  await expect(page.getByRole('button', { name: 'Create organisation' })).toBeVisible();
  await captureScreen(page, 'organization-introduction');
});

test('organisation invitation', async ({ page, signIn, createAccount }) => {
  const admin = await createAccount({ plan: 'enterprise' });
  await createOrganization(admin);
  await inviteMember(admin, (await signIn({ plan: null })).email);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Join' })).toBeVisible();
  await captureScreen(page, 'organization-invitation');

  await page.getByRole('button', { name: 'Join' }).click();
  await expect(page.getByText('120,000')).toBeVisible();
  await openOrganization(page);
  await expect(page.getByText('2 members')).toBeVisible();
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

  await page.getByRole('button', { name: /^María/ }).click();
  await captureScreen(page, 'organization-member-options');
  await page.getByRole('button', { name: /^Make an admin/ }).click();
  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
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
  await page.getByRole('button', { name: 'Date', exact: true }).click();
  await captureScreen(page, 'audit-dates');
  await page.getByLabel('From', { exact: true }).fill('2020-01-01');
  await page.getByLabel('To', { exact: true }).fill('2020-01-31');
  await page.getByRole('button', { name: 'Show these dates' }).click();
  await expect(page.getByText('No matching activity')).toBeVisible();
  await captureScreen(page, 'audit-no-match');
});

test('single sign-on', async ({ page, openDevice }) => {
  const domain = createDomain();
  const { page: adminPage, account: admin } = await openDevice({ plan: 'enterprise' });
  await createOrganization(admin);
  await adminPage.reload();
  await openOrganization(adminPage);
  await adminPage.getByRole('button', { name: /^Single sign-on/ }).click();
  await expect(adminPage.getByLabel('Issuer URL')).toBeVisible();
  await captureScreen(adminPage, 'sso-provider');

  await saveProvider(adminPage, admin);
  await addDomain(adminPage, domain);
  await captureScreen(adminPage, 'sso-domain');
  await proveDomain(adminPage, admin);
  await signInAtProvider(adminPage, 'Run test', `it@${domain}`);
  await expect(adminPage.getByText('On, optional')).toBeVisible();
  await captureScreen(adminPage, 'sso-on');

  await submitEmail(page, `lena@${domain}`);
  await signInAtProvider(page, 'Use single sign-on', `lena@${domain}`);
  await expect(page.getByText('You’re not a member yet.')).toBeVisible();
  await captureScreen(page, 'sign-in-sso-not-invited');
});
