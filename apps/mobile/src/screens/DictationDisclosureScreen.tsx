import Hand from 'lucide-react-native/icons/hand';
import Lock from 'lucide-react-native/icons/lock';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '../api/errors';
import {
  Banner,
  Button,
  createStyles,
  IconTile,
  Introduction,
  Row,
  Screen,
  spacing,
  Text,
} from '../design';
import { useUpdateOverlayPreference } from '../dictation/useDictation';
import type { ScreenProps } from '../navigation/types';

const STATEMENTS = [
  { key: 'reads', icon: TextCursorInput },
  { key: 'audio', icon: Lock },
  { key: 'idle', icon: Hand },
  { key: 'control', icon: ToggleLeft },
] as const;

/** Google Play requires this disclosure to stand alone and to be accepted by an explicit action. */
export function DictationDisclosureScreen({ navigation }: ScreenProps<'DictationDisclosure'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateOverlayPreference();

  function acceptDisclosure() {
    update.mutate(
      { body: { enabled: true, acceptsDisclosure: true } },
      { onSuccess: () => navigation.popTo('Dictation') }
    );
  }

  return (
    <Screen
      title={t('dictation.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {update.isError && <Banner tone="error" message={getErrorMessage(update.error)} />}
          <Button
            label={t('dictation.disclosure.accept')}
            loading={update.isPending}
            onPress={acceptDisclosure}
          />
          <Button
            variant="text"
            label={t('dictation.disclosure.decline')}
            disabled={update.isPending}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Introduction
        title={t('dictation.disclosure.title')}
        message={t('dictation.disclosure.introduction')}
      />
      {STATEMENTS.map(({ key, icon }) => (
        <Row key={key} gap="md" style={styles.statement}>
          <IconTile icon={icon} />
          <View style={styles.statementText}>
            <Text variant="bodyStrong">{t(`dictation.disclosure.${key}.title`)}</Text>
            <Text variant="meta" color="textSecondary">
              {t(`dictation.disclosure.${key}.body`)}
            </Text>
          </View>
        </Row>
      ))}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  statement: { alignItems: 'flex-start', marginTop: spacing.xs },
  statementText: { flex: 1, gap: spacing.xs },
}));
