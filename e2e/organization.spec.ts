import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';
import { CLINICIAN, getLockHeading, advanceMinutes, waitForHome } from './support/healthcare';
import {
  addMember,
  createDomain,
  createOrganization,
  enableSso,
  inviteMember,
  openOrganization,
  openSsoSettings,
  signInAtProvider,
  submitEmail,
} from './support/organization';

test('an admin sets up single sign-on, and an invited colleague signs in with it', async ({
  page,
  openDevice,
}) => {
  const domain = createDomain();
  const email = `maria.ruiz@${domain}`;
  const { page: adminPage, account: admin } = await openDevice({ plan: 'enterprise' });
  await createOrganization(admin);
  await inviteMember(admin, email);
  await adminPage.reload();
  await openOrganization(adminPage);
  await openSsoSettings(adminPage);

  await enableSso(adminPage, admin, domain);
  await adminPage.getByRole('switch', { name: /Require single sign-on/ }).click();
  await adminPage.getByRole('button', { name: 'Require', exact: true }).click();
  await expect(adminPage.getByText('On, required')).toBeVisible();

  await submitEmail(page, email);
  await signInAtProvider(page, 'Use single sign-on', email);

  await openOrganization(page);
  await expect(page.getByText('Maria Ruiz (you)')).toBeVisible();
});

test('single sign-on lifts the Idle lock and returns to the same screen', async ({
  page,
  signIn,
}) => {
  await page.clock.install();
  const domain = createDomain();
  const clinician = await signIn({ ...CLINICIAN, plan: 'enterprise', email: `ana@${domain}` });
  await createOrganization(clinician);
  await page.reload();
  await waitForHome(page);
  await openOrganization(page);
  await openSsoSettings(page);
  await enableSso(page, clinician, domain);
  await advanceMinutes(page, 15);
  await expect(getLockHeading(page)).toBeVisible();

  await signInAtProvider(page, 'Use single sign-on', clinician.email);

  await expect(page.getByRole('switch', { name: /Require single sign-on/ })).toBeVisible();
});

test('an invited user joins without a plan, and needs one again after removal', async ({
  page,
  signIn,
  openDevice,
}) => {
  const member = await openDevice({ plan: null, displayName: 'Beto' });
  await signIn({ plan: 'enterprise' });
  await openOrganization(page);
  await page.getByRole('button', { name: 'Create organisation' }).click();
  await page.getByLabel('Organisation name').fill('Northwind');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: 'Invite a member' }).click();
  await page.getByLabel('Email address').fill(member.account.email);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await member.page.getByRole('button', { name: 'Join' }).click();
  await expect(member.page.getByText('120,000')).toBeVisible();

  await page.getByRole('button', { name: /^Beto/ }).click();
  await page.getByRole('button', { name: 'Remove from organisation' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(member.page.getByRole('button', { name: 'Start free trial' })).toBeVisible();
});

test('the audit log exports the filtered events', async ({ page, signIn, createAccount }) => {
  const admin = await signIn({ plan: 'enterprise' });
  await createOrganization(admin);
  const member = await createAccount({ displayName: '=Beto' });
  await addMember(admin, member);
  await page.reload();
  await openOrganization(page);
  await page.getByRole('button', { name: /^Audit log/ }).click();

  await page.getByRole('button', { name: 'Member', exact: true }).click();
  await page.getByRole('dialog').getByText('=Beto').click();
  await expect(page.getByText('Joined the organisation')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);

  const [header, ...rows] = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n');
  expect(header).toMatch(/^\ufefftime,/);
  expect(rows).toEqual([expect.stringContaining(`'=Beto,${member.email},invite,`)]);
});
