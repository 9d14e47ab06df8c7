import { create } from 'zustand';

/** Sound reaches the microphone for this long after playback ends: output latency and room echo. */
const ECHO_DURATION_MS = 300;
/** In a fast conversation the oldest waiting job is dropped, so that speech stays near the captions. */
const MAX_WAITING_JOB_COUNT = 4;

interface PlaybackJob {
  id: string;
  /** Identifies the caller for `stopPlayback`. */
  ownerId: string;
  /** Must not reject. */
  play(signal: AbortSignal): Promise<void>;
}

// The device has one speaker and one microphone, so every screen shares this queue.
let waitingJobs: PlaybackJob[] = [];
let currentPlayback: { job: PlaybackJob; controller: AbortController } | null = null;
let echoEndTime = 0;

export const usePlayingId = create<string | null>(() => null);

async function playNextJob(): Promise<void> {
  const job = waitingJobs.shift();
  usePlayingId.setState(job?.id ?? null);
  if (!job) return;
  const controller = new AbortController();
  currentPlayback = { job, controller };
  await job.play(controller.signal);
  if (!controller.signal.aborted) echoEndTime = Date.now() + ECHO_DURATION_MS;
  currentPlayback = null;
  void playNextJob();
}

export function enqueuePlayback(job: PlaybackJob): void {
  waitingJobs = [...waitingJobs, job].slice(-MAX_WAITING_JOB_COUNT);
  if (!currentPlayback) void playNextJob();
}

/** Stops and dequeues the jobs of `ownerId`, or every job when it is omitted. */
export function stopPlayback(ownerId?: string): void {
  const isAffected = (job: PlaybackJob) => ownerId === undefined || job.ownerId === ownerId;
  waitingJobs = waitingJobs.filter(job => !isAffected(job));
  if (ownerId === undefined) echoEndTime = 0;
  if (currentPlayback && isAffected(currentPlayback.job)) {
    currentPlayback.controller.abort();
    usePlayingId.setState(null);
  }
}

/** Whether the microphone may currently be picking up the app's own playback. */
export function isPlaybackAudible(): boolean {
  return usePlayingId.getState() !== null || Date.now() < echoEndTime;
}
