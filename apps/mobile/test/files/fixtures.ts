import type { FileJobView } from '../../src/protocol/types.gen';

export const JOB_ID = '7b0c1f0e-5d0a-4a55-9c53-0d5a3f6f8a11';
export const JOB_PATH = `/files/${JOB_ID}`;

export function createJob(overrides: Partial<FileJobView> = {}): FileJobView {
  return {
    id: JOB_ID,
    sessionId: JOB_ID,
    status: 'queued',
    stage: null,
    failureCode: null,
    fileName: 'Lease.pdf',
    mime: 'application/pdf',
    sizeBytes: 2048,
    sourceLang: 'en',
    targetLang: 'es',
    pageCount: 12,
    completedPageCount: 0,
    estimatedTokens: 340,
    isEstimateExact: true,
    tokensUsed: 0,
    outputUrl: null,
    outputName: null,
    createdAt: '2027-01-11T09:00:00Z',
    ...overrides,
  };
}
