import BookA from 'lucide-react-native/icons/book-a';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useErrorMessage } from '../api/errors';
import { useDiscardGuard } from '../components/useDiscardGuard';
import {
  Banner,
  Button,
  createStyles,
  IconButton,
  LIMITED_FONT_SCALE,
  Panel,
  Screen,
  spacing,
  Text,
} from '../design';
import type { ScreenProps } from '../navigation/types';
import { BackTranslation } from '../translation/BackTranslation';
import { ExamplesPanel } from '../translation/ExamplesPanel';
import { LanguagePairBar } from '../translation/LanguagePairBar';
import { SourceTextEditor } from '../translation/SourceTextEditor';
import { estimateTextCost } from '../translation/textLimits';
import { TranslationResult, TranslationSkeleton } from '../translation/TranslationResult';
import {
  getCandidateLanguages,
  UncertainLanguageSheet,
} from '../translation/UncertainLanguageSheet';
import { useLanguagePair } from '../translation/useLanguagePair';
import { useTextTranslation } from '../translation/useTextTranslation';
import { useValidationMessage } from '../translation/useValidationMessage';

export function TextScreen({ navigation, route }: ScreenProps<'Text'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { sourceLang, targetLang, setPair, swapPair } = useLanguagePair();
  const [text, setText] = useState(route.params?.text ?? '');
  const request = { text, sourceLang, targetLang };
  const { result, isPending, error, isTextSaved, translate, dismissError } =
    useTextTranslation(request);
  const validationMessage = useValidationMessage(request);
  const candidateLanguages = getCandidateLanguages(error);
  const errorMessage =
    validationMessage ?? (error && !candidateLanguages ? getErrorMessage(error) : null);
  const hasText = text.trim() !== '';

  useDiscardGuard(hasText && !isTextSaved, {
    title: t('translation.discardTitle'),
    message: t('translation.discardMessage'),
    confirmLabel: t('translation.discard'),
    cancelLabel: t('translation.keepEditing'),
  });

  function submitText() {
    Keyboard.dismiss();
    translate();
  }

  function swapLanguages() {
    if (!result) {
      return swapPair();
    }
    setText(result.translatedText);
    setPair({ sourceLang: result.targetLang, targetLang: result.sourceLang });
  }

  return (
    <Screen
      title={t('translation.title')}
      onBack={navigation.goBack}
      actions={
        <>
          {hasText && (
            <Text
              variant="meta"
              color="textTertiary"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.cost}
            >
              {t('common.tokens', { count: result?.tokensUsed ?? estimateTextCost(text) })}
            </Text>
          )}
          <IconButton
            icon={BookA}
            label={t('glossary.title')}
            onPress={() => navigation.navigate('Glossary')}
          />
        </>
      }
      footer={
        <>
          {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
          {text !== '' && !result && (
            <Button
              label={t('translation.translate')}
              loading={isPending}
              disabled={validationMessage !== null}
              onPress={submitText}
            />
          )}
          <LanguagePairBar onSwap={swapLanguages} />
        </>
      }
    >
      <Panel padded={false}>
        <SourceTextEditor
          text={text}
          sourceLang={sourceLang}
          detectedLang={result?.sourceLang}
          onChangeText={setText}
        />
        {result && <TranslationResult sourceText={text} translation={result} />}
        {!result && isPending && <TranslationSkeleton />}
      </Panel>
      {result && <BackTranslation key={result.sessionId} translation={result} />}
      {result && (
        <ExamplesPanel text={text} sourceLang={result.sourceLang} targetLang={result.targetLang} />
      )}
      {candidateLanguages && (
        <UncertainLanguageSheet
          candidates={candidateLanguages}
          onSelect={translate}
          onClose={dismissError}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  cost: { paddingHorizontal: spacing.sm },
}));
