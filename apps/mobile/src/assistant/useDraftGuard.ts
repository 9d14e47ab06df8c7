import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../design';

/** Asks before the screen closes with an unsent prompt. */
export function useDraftGuard(hasDraft: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasDraft, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('assistant.discard.title'),
      confirmLabel: t('assistant.discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
