import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../api/errors';
import { Banner, Button, type ButtonProps } from '../../design';
import { useSsoSignIn } from './useSsoSignIn';

interface SsoSignInButtonProps extends Pick<ButtonProps, 'variant' | 'disabled'> {
  email: string;
}

export function SsoSignInButton({ email, ...buttonProps }: SsoSignInButtonProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { startSignIn, isPending, isWaiting, error } = useSsoSignIn(email);
  return (
    <>
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      {isWaiting && <Banner tone="primary" message={t('sso.waiting')} />}
      <Button
        {...buttonProps}
        icon={KeyRound}
        label={t('sso.signIn.action')}
        loading={isPending}
        onPress={startSignIn}
      />
    </>
  );
}
