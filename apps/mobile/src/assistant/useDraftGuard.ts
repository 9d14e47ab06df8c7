import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '../components/useDiscardGuard';

/** Asks before the screen closes with an unsent prompt. */
export function useDraftGuard(hasDraft: boolean): void {
  const { t } = useTranslation();
  useDiscardGuard(hasDraft, {
    title: t('assistant.discard.title'),
    confirmLabel: t('assistant.discard.confirm'),
  });
}
