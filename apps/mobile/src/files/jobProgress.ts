import type { FileJobStage, FileJobView } from '../protocol/types.gen';

const STAGES: FileJobStage[] = ['reading', 'translating', 'writing'];

/** From 0 to 1 over all stages, or undefined while the job waits for a worker. */
export function getJobProgress({ stage, completedPageCount, pageCount }: FileJobView) {
  if (stage === null) {
    return undefined;
  }
  return (STAGES.indexOf(stage) + completedPageCount / pageCount) / STAGES.length;
}
