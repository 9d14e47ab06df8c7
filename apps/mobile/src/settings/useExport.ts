import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { useTranslation } from 'react-i18next';

import { readBytes } from '../api/readBytes';
import { useErrorToast } from '../components/useErrorToast';
import { useToast } from '../design';
import { exportEncryptedMessages } from '../messages/exportMessages';
import { useServices } from '../native/services';
import {
  getLatestExportOptions,
  getLatestExportQueryKey,
  requestExportMutation,
} from '../protocol/@tanstack/react-query.gen';
import { downloadExportPart } from '../protocol/sdk.gen';
import type { ExportView } from '../protocol/types.gen';
import { useAccount } from '../state/account';
import type { Cache } from '../state/storage';

const POLL_INTERVAL_MS = 2_000;
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

async function addEncryptedMessages(archive: Uint8Array, cache: Cache): Promise<Uint8Array> {
  const messages = await exportEncryptedMessages(cache);
  if (messages.length === 0) {
    return archive;
  }
  const json = strToU8(JSON.stringify(messages, null, 2));
  // Compressing again would block the JavaScript thread for seconds.
  return zipSync({ ...unzipSync(archive), 'data/encrypted_messages.json': json }, { level: 0 });
}

function getFileName({ createdAt, partCount }: ExportView, partIndex: number): string {
  const partSuffix = partCount > 1 ? `-${partIndex + 1}` : '';
  return `tolka-export-${createdAt.split('T')[0]}${partSuffix}.zip`;
}

export function useExport() {
  const { t } = useTranslation();
  const { deviceFiles } = useServices();
  const { cache } = useAccount();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  const latest = useQuery({
    ...getLatestExportOptions(),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.export?.status === 'queued' && POLL_INTERVAL_MS,
  });
  const request = useMutation({
    ...requestExportMutation(),
    onSuccess: queued => queryClient.setQueryData(getLatestExportQueryKey(), { export: queued }),
    onError: showErrorToast,
  });
  const save = useMutation({
    async mutationFn({ ready, partIndex }: { ready: ExportView; partIndex: number }) {
      const response = await downloadExportPart({
        path: { export_id: ready.id, part_index: partIndex },
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
      });
      const archive = readBytes(response);
      return deviceFiles.saveFile({
        name: getFileName(ready, partIndex),
        mimeType: 'application/zip',
        bytes: partIndex === 0 ? await addEncryptedMessages(archive, cache) : archive,
      });
    },
    onSuccess: isSaved => isSaved && showToast(t('settings.export.saved')),
    onError(error) {
      showErrorToast(error);
      latest.refetch();
    },
  });
  return { latest, request, save };
}
