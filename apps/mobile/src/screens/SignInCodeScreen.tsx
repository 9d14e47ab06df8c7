import { CodeIntroduction } from '../auth/CodeIntroduction';
import { EmailCodeForm } from '../auth/EmailCodeForm';
import { Screen } from '../design';
import type { ScreenProps } from '../navigation/types';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  return (
    <Screen onBack={navigation.goBack}>
      <CodeIntroduction email={email} />
      <EmailCodeForm email={email} />
    </Screen>
  );
}
