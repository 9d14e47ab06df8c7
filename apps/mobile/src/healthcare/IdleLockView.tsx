import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../api/errors';
import { CodeIntroduction } from '../auth/CodeIntroduction';
import { EmailCodeForm } from '../auth/EmailCodeForm';
import { OfflineBanner } from '../components/OfflineBanner';
import { Banner, Button, createStyles, IconTile, Screen, spacing, Text } from '../design';
import { SsoSignInButton } from '../organization/sso/SsoSignInButton';
import { useSsoOffer } from '../organization/sso/useSsoOffer';
import { useSsoLaunch } from '../organization/sso/useSsoSignIn';
import { requestCodeMutation } from '../protocol/@tanstack/react-query.gen';
import { useIsOnline } from '../state/connectivity';
import { useRuntime } from '../state/runtime';
import { useBiometricUnlock } from './useBiometricUnlock';

interface IdleLockViewProps {
  email: string;
  onUnlockKey: (unlockKey: string) => Promise<void>;
}

export function IdleLockView({ email, onUnlockKey }: IdleLockViewProps) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { auth } = useRuntime();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const biometrics = useBiometricUnlock();
  const ssoOffer = useSsoOffer(email);
  useSsoLaunch();
  const codeRequest = useMutation(requestCodeMutation());
  const biometricUnlock = useMutation({
    async mutationFn() {
      const unlockKey = await biometrics?.readUnlockKey();
      if (unlockKey) {
        await onUnlockKey(unlockKey);
      }
    },
  });

  if (codeRequest.isSuccess) {
    return (
      <Screen onBack={codeRequest.reset}>
        <CodeIntroduction email={email} />
        <EmailCodeForm email={email} submitLabel={t('healthcare.lock.unlock')} />
      </Screen>
    );
  }

  const offlineMessage = t(
    biometrics?.isEnabled ? 'healthcare.lock.offlineWithBiometrics' : 'healthcare.lock.offline'
  );
  return (
    <Screen
      banner={!isOnline && <OfflineBanner message={offlineMessage} />}
      footer={
        <>
          {biometricUnlock.isError && (
            <Banner tone="error" message={t('healthcare.biometrics.failed')} />
          )}
          {codeRequest.isError && (
            <Banner tone="error" message={getErrorMessage(codeRequest.error)} />
          )}
          {biometrics?.isEnabled && (
            <Button
              icon={biometrics.icon}
              label={t('healthcare.biometrics.unlockWith', { name: biometrics.name })}
              loading={biometricUnlock.isPending}
              onPress={() => biometricUnlock.mutate()}
            />
          )}
          {ssoOffer && (
            <SsoSignInButton
              email={email}
              variant={biometrics?.isEnabled ? 'outline' : 'primary'}
              disabled={!isOnline}
            />
          )}
          <Button
            variant={biometrics?.isEnabled || ssoOffer ? 'outline' : 'primary'}
            icon={Mail}
            label={t('healthcare.lock.sendCode')}
            disabled={!isOnline}
            loading={codeRequest.isPending}
            onPress={() => codeRequest.mutate({ body: { email, language: i18n.language } })}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <IconTile icon={Lock} size={72} />
        <Text role="heading" variant="title" align="center">
          {t('healthcare.lock.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('healthcare.lock.message')}
        </Text>
        <Text variant="bodyStrong" align="center" style={styles.email}>
          {email}
        </Text>
        <Button
          compact
          variant="text"
          label={t('healthcare.lock.switchAccount')}
          onPress={auth.expire}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  email: { alignSelf: 'stretch' },
}));
