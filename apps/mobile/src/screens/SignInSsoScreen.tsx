import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { Banner, Button, Introduction, LIMITED_FONT_SCALE, Screen, Text } from '../design';
import type { ScreenProps } from '../navigation/types';
import { SsoSignInButton } from '../organization/sso/SsoSignInButton';
import { requestCodeMutation } from '../protocol/@tanstack/react-query.gen';

export function SignInSsoScreen({ navigation, route }: ScreenProps<'SignInSso'>) {
  const { t, i18n } = useTranslation();
  const showErrorToast = useErrorToast();
  const { email, organizationName, isRequired, isHealthcare } = route.params;
  const codeRequest = useMutation({
    ...requestCodeMutation(),
    onSuccess: () => navigation.navigate('SignInCode', { email }),
    onError: showErrorToast,
  });

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <>
          <SsoSignInButton email={email} />
          {/* The owner, and an address that is not a member, can use a code in either case. */}
          <Button
            variant="text"
            label={t('sso.signIn.useCode')}
            loading={codeRequest.isPending}
            onPress={() => codeRequest.mutate({ body: { email, language: i18n.language } })}
          />
        </>
      }
    >
      <Introduction
        icon={Building}
        title={t('sso.signIn.title', { name: organizationName })}
        message={t(isRequired ? 'sso.signIn.required' : 'sso.signIn.optional')}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {email}
        </Text>
      </Introduction>
      {isHealthcare && (
        <Banner icon={ShieldPlus} tone="warning" message={t('sso.signIn.healthcare')} />
      )}
    </Screen>
  );
}
