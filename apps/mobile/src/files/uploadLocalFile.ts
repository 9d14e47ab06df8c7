import { ApiError } from '../api/errors';
import type { LocalFile } from '../native/deviceFiles';
import { cancelFileJob, uploadFile } from '../protocol/sdk.gen';
import type { FileJobView } from '../protocol/types.gen';
import type { LanguagePair } from '../translation/useLanguagePair';
import { MAX_FILE_BYTES } from './fileTypes';

interface UploadOptions extends LanguagePair {
  estimateOnly: boolean;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** `signal` stops the transfer or, once the server has the whole file, cancels its job. */
export async function uploadLocalFile(
  { sizeBytes, formPart }: LocalFile,
  { signal, onProgress, ...fields }: UploadOptions
): Promise<FileJobView> {
  if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large');
  }
  const transfer = new AbortController();
  const abortTransfer = () => transfer.abort();
  signal.addEventListener('abort', abortTransfer);

  const { data: job } = await uploadFile({
    body: { ...fields, file: formPart },
    // The generated serializer would turn React Native's file object into JSON.
    bodySerializer: () => {
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) => form.append(name, String(value)));
      form.append('file', formPart);
      return form;
    },
    // Without it, axios labels a React Native FormData body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: 0,
    signal: transfer.signal,
    onUploadProgress({ progress = 0 }) {
      onProgress(progress);
      if (progress === 1) {
        signal.removeEventListener('abort', abortTransfer);
      }
    },
  });
  return signal.aborted ? (await cancelFileJob({ path: { job_id: job.id } })).data : job;
}
