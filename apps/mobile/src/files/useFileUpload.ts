import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { LocalFile } from '../native/deviceFiles';
import { useServices } from '../native/services';
import { useLanguagePair } from '../translation/useLanguagePair';
import { uploadLocalFile } from './uploadLocalFile';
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
    async mutationFn(nextFile: LocalFile) {
      abortController.current = new AbortController();
      const job = await uploadLocalFile(nextFile, {
        sourceLang,
        targetLang,
        estimateOnly,
        signal: abortController.current.signal,
        onProgress: setProgress,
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

  function startUpload(nextFile: LocalFile) {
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
    error: mutation.error,
    startUpload,
    retry: file ? () => startUpload(file) : undefined,
    openJob: setJobId,
    reset,
  };
}

export type FileUpload = ReturnType<typeof useFileUpload>;
