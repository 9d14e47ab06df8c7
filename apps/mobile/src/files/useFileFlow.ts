import { getErrorCode } from '../api/errors';
import { useFileJob } from './useFileJob';
import { useFileUpload } from './useFileUpload';

interface FileFailure {
  code: string;
  isRefunded: boolean;
}

/** The upload and the job behind the Image and Document screens, and why they failed, if so. */
export function useFileFlow(options: Parameters<typeof useFileUpload>[0]) {
  const upload = useFileUpload(options);
  const { query, job, isDeleted } = useFileJob(upload.jobId);

  function getFailure(): FileFailure | null {
    if (upload.error) {
      return { code: getErrorCode(upload.error), isRefunded: false };
    }
    if (isDeleted) {
      return { code: 'not_found', isRefunded: false };
    }
    if (job?.status === 'failed') {
      return { code: job.failureCode ?? 'processing_failed', isRefunded: job.sessionId !== null };
    }
    return null;
  }

  return { upload, jobQuery: query, job, failure: getFailure() };
}
