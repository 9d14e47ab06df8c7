import { foldText } from '../translation/foldText';
import type { Thread } from './thread';

export function getLastActivity(thread: Thread): string {
  return (
    thread.outbox.at(-1)?.createdAt ??
    thread.messages.at(-1)?.sentAt ??
    thread.conversation.createdAt
  );
}

/** Returns the threads that have a message or a draft, most recent first. */
export function listActiveThreads(threads: Record<string, Thread>): Thread[] {
  return Object.values(threads)
    .filter(thread => thread.messages.length > 0 || thread.outbox.length > 0 || thread.draft)
    .sort(
      (first, second) => Date.parse(getLastActivity(second)) - Date.parse(getLastActivity(first))
    );
}

export function matchesSearch({ conversation: { peer } }: Thread, search: string): boolean {
  return foldText(`${peer.displayName} ${peer.email}`).includes(foldText(search.trim()));
}
