import type { OutboxEntry, Thread } from './thread';

/** In code points, as the server counts. */
export const MAX_MESSAGE_LENGTH = 4000;

export function enqueueEntry(thread: Thread, entry: OutboxEntry): Thread {
  return { ...thread, outbox: [...thread.outbox, entry] };
}

export function findQueuedEntry(thread: Thread): OutboxEntry | undefined {
  return thread.outbox.find(entry => entry.status === 'queued');
}

export function removeEntry(thread: Thread, entryId: string): Thread {
  return { ...thread, outbox: thread.outbox.filter(entry => entry.id !== entryId) };
}

export function failEntry(thread: Thread, entryId: string): Thread {
  const outbox = thread.outbox.map(entry =>
    entry.id === entryId ? { ...entry, status: 'failed' as const } : entry
  );
  return { ...thread, outbox };
}

/** Moves a failed entry to the tail, so that it cannot overtake a send in progress. */
export function requeueEntry(thread: Thread, entryId: string): Thread {
  const entry = thread.outbox.find(item => item.id === entryId && item.status === 'failed');
  return entry
    ? enqueueEntry(removeEntry(thread, entryId), { ...entry, status: 'queued' })
    : thread;
}
