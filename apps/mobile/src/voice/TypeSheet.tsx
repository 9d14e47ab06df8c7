import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, useErrorMessage } from '../api/errors';
import { isPaymentError } from '../billing/paymentErrors';
import { useDismissPaymentError } from '../billing/useDismissPaymentError';
import { Button, createStyles, Sheet, TextField } from '../design';
import { countCharacters, MAX_TEXT_LENGTH } from '../translation/textLimits';
import { useLanguages } from '../translation/useLanguages';

interface TypeSheetProps {
  lang: string;
  visible: boolean;
  onVisibleChange: (visible: boolean) => void;
  onSubmit: (text: string) => Promise<void>;
}

/** Keeps its draft when it is closed, and reopens with the draft and the error if `onSubmit` fails. */
export function TypeSheet({ lang, visible, onVisibleChange, onSubmit }: TypeSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getLanguageName } = useLanguages();
  const getErrorMessage = useErrorMessage();
  const [draft, setDraft] = useState('');
  const [submitError, setSubmitError] = useState<unknown>(null);
  useDismissPaymentError(submitError, () => setSubmitError(null));
  const errorMessage = submitError ? getErrorMessage(submitError) : null;
  const excessLength = countCharacters(draft) - MAX_TEXT_LENGTH;
  const isTooLong = excessLength > 0;

  async function submit() {
    // The sheet is a native modal and would cover the pack offer.
    onVisibleChange(false);
    setSubmitError(null);
    try {
      await onSubmit(draft.trim());
      setDraft('');
    } catch (error) {
      setSubmitError(error);
      // The pack offer has explained a payment error, and its modal is still closing.
      if (!isPaymentError(getErrorCode(error))) onVisibleChange(true);
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t('voice.conversation.typeLabel', { language: getLanguageName(lang) })}
      onClose={() => onVisibleChange(false)}
      footer={
        <Button
          label={t('voice.conversation.translate')}
          disabled={!draft.trim() || isTooLong}
          onPress={submit}
        />
      }
    >
      <TextField
        autoFocus
        multiline
        hideLabel
        label={t('voice.conversation.message')}
        language={lang}
        value={draft}
        error={isTooLong ? t('translation.tooLong', { count: excessLength }) : errorMessage}
        onChangeText={setDraft}
        style={styles.input}
      />
    </Sheet>
  );
}

const useStyles = createStyles(() => ({ input: { minHeight: 96 } }));
