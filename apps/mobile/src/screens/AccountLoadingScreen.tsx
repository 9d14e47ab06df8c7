import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { useSignOut } from '../auth/useSignOut';
import { Button, ErrorState, Screen, SkeletonList } from '../design';

interface AccountLoadingScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Shown until the account is known, from the server or from the cache. */
export function AccountLoadingScreen({ error, onRetry }: AccountLoadingScreenProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const signOut = useSignOut();

  if (!error) {
    return (
      <Screen title={t('common.appName')}>
        <SkeletonList />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common.appName')}
      // The offline banner promises saved items, and there are none yet.
      banner={false}
      footer={<Button variant="text" label={t('auth.signOut.action')} onPress={signOut} />}
    >
      <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />
    </Screen>
  );
}
