import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

import { expect, type TestAccount } from '../fixtures';

export function createDomain(): string {
  return `clinic-${randomUUID().slice(0, 6)}.test`;
}

export async function createOrganization(owner: TestAccount, name = 'Northwind Clinic') {
  await expect(await owner.api.post('/organization', { data: { name } })).toBeOK();
}

export async function inviteMember(admin: TestAccount, email: string, role = 'member') {
  const response = await admin.api.post('/organization/invitations', { data: { email, role } });
  await expect(response).toBeOK();
  const invitation: { id: string } = await response.json();
  return invitation.id;
}

export async function addMember(admin: TestAccount, member: TestAccount, role = 'member') {
  const invitationId = await inviteMember(admin, member.email, role);
  await expect(await member.api.post(`/organization-invitations/${invitationId}/accept`)).toBeOK();
}

export async function openOrganization(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Organisation/ }).click();
}

/** Starts on the Organisation screen. */
export async function openSsoSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Single sign-on/ }).click();
}

export async function saveProvider(page: Page, admin: TestAccount): Promise<void> {
  const provider = await (await admin.api.get('/dev/sso-configuration')).json();
  await page.getByLabel('Issuer URL').fill(provider.issuer);
  await page.getByLabel('Client ID').fill(provider.clientId);
  await page.getByLabel('Client secret').fill(provider.clientSecret);
  await page.getByRole('button', { name: 'Save provider' }).click();
}

export async function addDomain(page: Page, domain: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a domain' }).click();
  await page.getByLabel('Email domain').fill(domain);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByLabel('Email domain')).toBeHidden();
}

/** Publishes the TXT record that the screen shows, and has the server check it. */
export async function verifyDomain(page: Page, admin: TestAccount): Promise<void> {
  const name = await page.getByText(/^_tolka\./).innerText();
  const value = await page.getByText(/^tolka-verification=/).innerText();
  await admin.api.put(`/dev/dns/${name}`, { data: { value } });
  await page.getByRole('button', { name: 'Check record' }).click();
}

/** Presses the app's button `buttonName`, then signs in on the provider's page that it opens. */
export async function signInAtProvider(page: Page, buttonName: string, email: string) {
  const [providerPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  await providerPage.getByLabel('Work email').fill(email);
  await providerPage.getByRole('button', { name: 'Sign in' }).click({ noWaitAfter: true });
}

/** Starts on the Single sign-on screen, and takes the first three steps. */
export async function enableSso(page: Page, admin: TestAccount, domain: string): Promise<void> {
  await saveProvider(page, admin);
  await addDomain(page, domain);
  await verifyDomain(page, admin);
  await signInAtProvider(page, 'Run test', `it@${domain}`);
  await expect(page.getByText('On, optional')).toBeVisible();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await page.getByLabel('Email address').press('Enter');
}
