import { base64 } from '@scure/base';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readBytes } from '../api/readBytes';
import { useErrorToast } from '../components/useErrorToast';
import { useToast } from '../design';
import { useMachineTranslationLabel } from '../healthcare/useMachineTranslationLabel';
import { useServices } from '../native/services';
import type { SharedFile } from '../native/sharing';
import { downloadFileOutput, getFilePageImage, getSession } from '../protocol/sdk.gen';
import type { FileJobView, FileVersion } from '../protocol/types.gen';
import { isPdf } from './fileTypes';

// A finished job never changes. Its content is large, so it leaves memory with the screen.
const OUTPUT_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/** Resolves to a data URI, which keeps the picture out of the system's unencrypted image cache. */
export function usePageImage(job: FileJobView, pageIndex: number, version: FileVersion) {
  return useQuery({
    ...OUTPUT_QUERY_OPTIONS,
    queryKey: ['filePageImage', job.id, job.mime, pageIndex, version],
    async queryFn({ signal }) {
      const response = await getFilePageImage({
        path: { job_id: job.id, page_index: pageIndex },
        query: { version },
        responseType: 'arraybuffer',
        signal,
      });
      const mime = isPdf(job.mime) ? 'image/jpeg' : job.mime;
      return `data:${mime};base64,${base64.encode(readBytes(response))}`;
    },
  });
}

/** One segment for each page of a document, or each block of text in a photo. */
export function useJobSegments(job: FileJobView) {
  return useQuery({
    ...OUTPUT_QUERY_OPTIONS,
    queryKey: ['fileSegments', job.id],
    queryFn: async ({ signal }) =>
      (await getSession({ path: { session_id: job.id }, signal })).data.segments,
  });
}

export function useOutputActions(job: FileJobView) {
  const { t } = useTranslation();
  const { deviceFiles, sharing } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { labelFileName } = useMachineTranslationLabel();

  async function downloadOutput(): Promise<SharedFile> {
    const path = { job_id: job.id };
    const response = await downloadFileOutput({
      path,
      responseType: 'arraybuffer',
      timeout: 120_000,
    });
    const name = labelFileName(job.outputName ?? job.fileName);
    return { name, mimeType: job.mime, bytes: readBytes(response) };
  }

  const save = useMutation({
    mutationFn: async () => deviceFiles.saveFile(await downloadOutput()),
    onSuccess: isSaved => isSaved && showToast(t('files.saved')),
    onError: showErrorToast,
  });
  const share = useMutation({
    mutationFn: async () => sharing.shareFile(await downloadOutput()),
    onError: showErrorToast,
  });
  return { save, share };
}
