import { useTranslation } from 'react-i18next';

import { useToast } from '../design';
import { useServices } from '../native/services';

/** Clipboard and share-sheet actions, each with its toast. */
export function useTextActions() {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const showToast = useToast();

  async function copyText(text: string): Promise<void> {
    await clipboard.setText(text);
    showToast(t('common.copied'));
  }

  /** Resolves to null when the clipboard has no text or the user refuses access to it. */
  async function pasteText(): Promise<string | null> {
    const text = await clipboard.getText().catch(() => '');
    if (text === '') {
      showToast(t('translation.nothingToPaste'), 'error');
      return null;
    }
    return text;
  }

  function shareText(text: string): Promise<void> {
    return sharing.shareText(text).catch(() => showToast(t('translation.shareFailed'), 'error'));
  }

  return { copyText, pasteText, shareText };
}
