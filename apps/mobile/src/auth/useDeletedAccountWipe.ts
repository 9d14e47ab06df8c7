import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../design';
import { useServices } from '../native/services';
import { getDeletionStatus } from '../protocol/sdk.gen';
import { listStoredUserIds, loadStatusToken, wipeAccountStorage } from '../state/accountStorage';
import { useIsOnline } from '../state/connectivity';
import { useRuntime } from '../state/runtime';

/**
 * Erases each account on this phone, other than `signedInUserId`, that the server reports as
 * deleted. A 401 alone never does, because the cache may be the only readable copy of messages.
 */
export function useDeletedAccountWipe(signedInUserId: string | undefined): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const services = useServices();
  const { auth } = useRuntime();
  const isOnline = useIsOnline();

  async function wipeIfDeleted(userId: string): Promise<void> {
    const accessToken = await loadStatusToken(services, userId);
    if (!accessToken || !(await getDeletionStatus({ body: { accessToken } })).data.isDeleted) {
      return;
    }
    await services.biometrics.removeSecret(userId);
    await wipeAccountStorage(services, userId);
    // Otherwise the sign-in state and the dictation credential belong to another account.
    if (!auth.getCredentials()) {
      await auth.signOut();
      await services.dictation?.disableService();
      showToast(t('settings.deletion.deleted'));
    }
  }

  const wipeDeletedAccounts = useEffectEvent(async (excludedUserId: string | undefined) => {
    const userIds = await listStoredUserIds(services);
    await Promise.all(userIds.filter(userId => userId !== excludedUserId).map(wipeIfDeleted));
  });

  useEffect(() => {
    if (isOnline) {
      // A failed check is repeated at the next launch, reconnection or change of account.
      wipeDeletedAccounts(signedInUserId).catch(() => {});
    }
  }, [isOnline, signedInUserId]);
}
