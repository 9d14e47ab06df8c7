import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { useTextActions } from '../components/useTextActions';
import { Chip, createStyles, IconButton, Panel, Row, spacing, Text, Touchable } from '../design';

export function TranslatePrompt() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { pasteText } = useTextActions();

  async function openPastedText() {
    const text = await pasteText();
    if (text !== null) {
      navigation.navigate('Text', { text });
    }
  }

  return (
    <Panel padded={false}>
      <Touchable onPress={() => navigation.navigate('Text')} style={styles.prompt}>
        <Text variant="translationLarge" color="textTertiary">
          {t('home.typeToTranslate')}
        </Text>
      </Touchable>
      <Row justify="space-between" style={styles.actions}>
        <Chip icon={ClipboardPaste} label={t('translation.paste')} onPress={openPastedText} />
        <IconButton
          icon={Mic}
          variant="primary"
          size={52}
          label={t('home.speak')}
          onPress={() => navigation.navigate('Voice')}
        />
      </Row>
    </Panel>
  );
}

const useStyles = createStyles(() => ({
  prompt: { minHeight: 80, padding: spacing.lg },
  actions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
