import { z } from 'zod';

import type { Cache } from '../state/storage';
import {
  threadMessageSchema,
  threadRecordSchema,
  type Thread,
  type ThreadMessage,
  type ThreadRecord,
} from './thread';

export const PAGE_SIZE = 50;
const THREAD_KEY_PREFIX = 'messages.thread.';

function getPageIndex(sequence: number): number {
  return Math.max(0, Math.floor((sequence - 1) / PAGE_SIZE));
}

function getPageKey(conversationId: string, pageIndex: number): string {
  return `messages.page.${conversationId}.${pageIndex}`;
}

/** Reads the pages from `firstPage` to `lastPage`, inclusive. */
export async function readMessages(
  cache: Cache,
  record: ThreadRecord,
  firstPage: number,
  lastPage = getPageIndex(record.cursor)
): Promise<ThreadMessage[]> {
  const pages = await Promise.all(
    Array.from({ length: lastPage - firstPage + 1 }, (_, offset) =>
      cache.get(
        getPageKey(record.conversation.id, firstPage + offset),
        z.array(threadMessageSchema)
      )
    )
  );
  // A page runs past the cursor if the app stopped between writing the page and the record.
  return pages.flatMap(page => page ?? []).filter(message => message.sequence <= record.cursor);
}

export async function readThreadRecords(cache: Cache): Promise<ThreadRecord[]> {
  const keys = await cache.getKeys(THREAD_KEY_PREFIX);
  const records = await Promise.all(keys.map(key => cache.get(key, threadRecordSchema)));
  return records.flatMap(record => record ?? []);
}

/** Loads at least one page's worth of messages, and every unread one. */
export async function readThread(cache: Cache, record: ThreadRecord): Promise<Thread> {
  const { cursor, readSequence, conversation } = record;
  const firstUnread = Math.max(readSequence, conversation.me.readSequence) + 1;
  const firstLoadedPage = getPageIndex(Math.min(cursor - PAGE_SIZE + 1, firstUnread));
  const messages = await readMessages(cache, record, firstLoadedPage);
  return { ...record, firstLoadedPage, messages };
}

/** Writes the pages that differ from `previous`, and only then the record with the cursor. */
export async function writeThread(
  cache: Cache,
  thread: Thread,
  previous: Thread | undefined
): Promise<void> {
  const { id } = thread.conversation;
  const writtenMessages = new Set(previous?.messages);
  const changedPages = new Set(
    thread.messages
      .filter(message => !writtenMessages.has(message))
      .map(message => getPageIndex(message.sequence))
  );
  for (const pageIndex of changedPages) {
    const page = thread.messages.filter(message => getPageIndex(message.sequence) === pageIndex);
    await cache.set(getPageKey(id, pageIndex), page);
  }
  await cache.set(THREAD_KEY_PREFIX + id, threadRecordSchema.parse(thread));
}
