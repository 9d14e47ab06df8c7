import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../components/useErrorToast';
import { useToast } from '../design';
import { useServices } from '../native/services';
import type { SharedFile } from '../native/sharing';

/** Saves or shares the file that `loadFile` returns, and shows the outcome in a toast. */
export function useFileActions(loadFile: () => Promise<SharedFile> | SharedFile) {
  const { t } = useTranslation();
  const { deviceFiles, sharing } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const save = useMutation({
    mutationFn: async () => deviceFiles.saveFile(await loadFile()),
    onSuccess: isSaved => isSaved && showToast(t('files.saved')),
    onError: showErrorToast,
  });
  const share = useMutation({
    mutationFn: async () => sharing.shareFile(await loadFile()),
    onError: showErrorToast,
  });
  return { save, share };
}
