import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputInstance } from 'react-native';

import { useTextActions } from '../components/useTextActions';
import { Chip, createStyles, IconButton, Input, Row, sizes, spacing, Text } from '../design';
import { ListenButton } from '../voice/ListenButton';
import { countCharacters, MAX_TEXT_LENGTH } from './textLimits';
import { getTextVariant } from './textVariant';
import { DETECT_LANGUAGE } from './useLanguagePair';
import { useLanguages } from './useLanguages';

interface SourceTextEditorProps {
  text: string;
  sourceLang: string;
  /** The language that the server found, once `text` is translated. */
  detectedLang?: string;
  onChangeText: (text: string) => void;
}

export function SourceTextEditor({
  text,
  sourceLang,
  detectedLang,
  onChangeText,
}: SourceTextEditorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getLanguageName } = useLanguages();
  const { pasteText } = useTextActions();
  const inputRef = useRef<TextInputInstance>(null);
  const length = countCharacters(text);
  const isDetecting = sourceLang === DETECT_LANGUAGE;
  const language = isDetecting ? detectedLang : sourceLang;

  function getLabel(): string {
    if (language === undefined) {
      return t('languages.detectTitle');
    }
    const name = getLanguageName(language);
    return isDetecting ? t('translation.detected', { language: name }) : name;
  }

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  async function pasteIntoInput() {
    onChangeText((await pasteText()) ?? '');
  }

  return (
    <View>
      <Row style={styles.header}>
        <Text variant="label" color="textTertiary" style={styles.label}>
          {getLabel()}
        </Text>
        {text !== '' && <IconButton icon={X} label={t('translation.clear')} onPress={clearText} />}
      </Row>
      {/* There is no maxLength, which would cut pasted text without telling the user. */}
      <Input
        ref={inputRef}
        multiline
        autoFocus
        aria-label={t('translation.inputLabel')}
        placeholder={t('translation.placeholder')}
        variant={getTextVariant(text)}
        language={language}
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, detectedLang === undefined && styles.untranslatedInput]}
      />
      <Row
        justify="space-between"
        style={[styles.footer, detectedLang === undefined && styles.untranslatedFooter]}
      >
        <View style={text === '' && styles.paste}>
          {text === '' && (
            <Chip icon={ClipboardPaste} label={t('translation.paste')} onPress={pasteIntoInput} />
          )}
          {text !== '' && language !== undefined && (
            <ListenButton
              id="text:source"
              text={text}
              lang={language}
              label={t('translation.listenToSource')}
              disabled={length > MAX_TEXT_LENGTH}
            />
          )}
        </View>
        <Text variant="meta" color={length > MAX_TEXT_LENGTH ? 'error' : 'textTertiary'}>
          {t('translation.characterCount', { length, limit: MAX_TEXT_LENGTH })}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: {
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
  },
  label: { flex: 1 },
  input: { maxHeight: 220, marginHorizontal: spacing.lg },
  untranslatedInput: { minHeight: 112 },
  footer: { minHeight: 52, paddingStart: spacing.xs, paddingEnd: spacing.lg },
  untranslatedFooter: { marginBottom: spacing.xs },
  paste: { paddingStart: spacing.md },
}));
