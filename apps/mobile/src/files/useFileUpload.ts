import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '../api/errors';
import type { LocalFile } from '../native/deviceFiles';
import { useServices } from '../native/services';
import { uploadFile } from '../protocol/sdk.gen';
import { useLanguagePair } from '../translation/useLanguagePair';
import { MAX_FILE_BYTES } from './fileTypes';
import { storeJob } from './useFileJob';

interface FileUploadOptions {
  /** Stops at the estimate, so that the user sees the cost before the job starts. */
  estimateOnly: boolean;
  initialJobId: string | undefined;
}

/** Holds the chosen file and the ID of its job. The file stays available for another attempt. */
export function useFileUpload({ estimateOnly, initialJobId }: FileUploadOptions) {
  const queryClient = useQueryClient();
  const { deviceFiles } = useServices();
  const { sourceLang, targetLang } = useLanguagePair();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [jobId, setJobId] = useState(initialJobId ?? null);
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController | null>(null);

  const mutation = useMutation({
    async mutationFn({ sizeBytes, formPart }: LocalFile) {
      if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
        throw new ApiError('file_too_large');
      }
      abortController.current = new AbortController();
      const body = { sourceLang, targetLang, estimateOnly, file: formPart };
      const { data: job } = await uploadFile({
        body,
        // The generated serializer would turn React Native's file object into JSON.
        bodySerializer: () => {
          const form = new FormData();
          form.append('sourceLang', sourceLang);
          form.append('targetLang', targetLang);
          form.append('estimateOnly', String(estimateOnly));
          form.append('file', formPart);
          return form;
        },
        // Without it, axios labels a React Native FormData body as URL-encoded.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: 0,
        signal: abortController.current.signal,
        onUploadProgress: event => setProgress(event.progress ?? 0),
      });
      await storeJob(queryClient, job);
      return job;
    },
  });

  useEffect(() => () => abortController.current?.abort(), []);

  useEffect(() => {
    if (file) {
      return () => void deviceFiles.discardFile(file);
    }
  }, [deviceFiles, file]);

  function upload(nextFile: LocalFile) {
    setFile(nextFile);
    setJobId(null);
    setProgress(0);
    mutation.mutate(nextFile, { onSuccess: job => setJobId(job.id) });
  }

  function reset() {
    mutation.reset();
    abortController.current?.abort();
    setFile(null);
    setJobId(null);
  }

  return {
    file,
    jobId,
    progress,
    isUploading: mutation.isPending,
    error: mutation.error,
    upload,
    retry: file ? () => upload(file) : undefined,
    openJob: setJobId,
    reset,
  };
}

export type FileUpload = ReturnType<typeof useFileUpload>;
