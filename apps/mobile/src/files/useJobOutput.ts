import { useQuery } from '@tanstack/react-query';

import { readBytes } from '../api/readBytes';
import { useMachineTranslationLabel } from '../healthcare/useMachineTranslationLabel';
import type { SharedFile } from '../native/sharing';
import { downloadFileOutput, getFilePageImage, getSession } from '../protocol/sdk.gen';
import type { FileJobView, FileVersion } from '../protocol/types.gen';
import { createDataUri } from './dataUri';
import { DOWNLOAD_TIMEOUT_MS, isPdf } from './fileTypes';
import { useFileActions } from './useFileActions';

// A finished job never changes. Its content is large, so it leaves memory with the screen.
const OUTPUT_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 };

/** Resolves to a data URI. */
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
      return createDataUri(mime, readBytes(response));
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
  const { labelFileName } = useMachineTranslationLabel();

  async function downloadOutput(): Promise<SharedFile> {
    const path = { job_id: job.id };
    const response = await downloadFileOutput({
      path,
      responseType: 'arraybuffer',
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    const name = labelFileName(job.outputName ?? job.fileName);
    return { name, mimeType: job.mime, bytes: readBytes(response) };
  }

  return useFileActions(downloadOutput);
}
