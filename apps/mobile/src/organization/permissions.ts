import type { Account } from '../protocol/types.gen';

// The server enforces these rules. The app uses them to offer only what will succeed.

export function canCreateOrganization({ subscription }: Account): boolean {
  return subscription?.plan === 'enterprise' && subscription.status !== 'expired';
}

export function isAuditedAccount({ accountType, orgId, subscription }: Account): boolean {
  return accountType === 'healthcare' || Boolean(orgId) || subscription?.plan === 'enterprise';
}

/** An admin reads the organization's log, and an audited account without one reads its own. */
export function canReadAuditLog(account: Account): boolean {
  return account.orgId ? account.role === 'admin' : isAuditedAccount(account);
}
