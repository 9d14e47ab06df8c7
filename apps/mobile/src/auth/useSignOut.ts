import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '../design';
import { preserveDeviceAccesses, sendDeviceAccesses } from '../healthcare/deviceAccessLog';
import { useServices } from '../native/services';
import { signOut } from '../protocol/sdk.gen';
import { useAccount } from '../state/account';

const SIGN_OUT_TIMEOUT_MS = 3_000;

/** Returns a function that warns, revokes the sign-in and erases the account from the phone. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const account = useAccount();
  const { secureStorage } = useServices();

  /** The phone is wiped even when the server is unreachable. */
  async function endSignIn(): Promise<void> {
    const options = { timeout: SIGN_OUT_TIMEOUT_MS };
    await sendDeviceAccesses(account.cache, options).catch(() =>
      preserveDeviceAccesses(account, secureStorage)
    );
    await signOut({ ...options, throwOnError: false });
    await account.wipe();
  }

  return async () => {
    const isConfirmed = await confirm({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
      destructive: true,
    });
    if (isConfirmed) {
      await endSignIn().catch(() => showToast(t('common.errors.unknown'), 'error'));
    }
  };
}
