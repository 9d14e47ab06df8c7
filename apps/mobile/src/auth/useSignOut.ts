import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../design';
import { signOut } from '../protocol/sdk.gen';
import { useAccount } from '../state/account';

const SIGN_OUT_TIMEOUT_MS = 3_000;

/** Returns a function that warns, revokes the sign-in and erases the account from the phone. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const account = useAccount();

  return async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      destructive: true,
    });
    if (isConfirmed) {
      // The phone is wiped even when the server is unreachable.
      await signOut({ timeout: SIGN_OUT_TIMEOUT_MS, throwOnError: false });
      await account.wipe().catch(() => showToast(t('common.errors.unknown'), 'error'));
    }
  };
}
