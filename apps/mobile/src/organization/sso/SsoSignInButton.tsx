import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../api/errors';
import { Banner, Button } from '../../design';
import { useSsoSignIn } from './useSsoSignIn';

export function SsoSignInButton({ email }: { email: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { startSignIn, isPending, isWaiting, error } = useSsoSignIn(email);
  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {isWaiting && <Banner tone="primary" message={t('sso.waiting')} />}
      <Button
        icon={KeyRound}
        label={t('sso.signIn.action')}
        loading={isPending}
        onPress={startSignIn}
      />
    </>
  );
}
