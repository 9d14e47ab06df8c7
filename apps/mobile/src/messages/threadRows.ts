import { DateTime } from 'luxon';

import { getDeliveryStatus, type DeliveryStatus } from './receipts';
import { isIncoming, type OutboxEntry, type Thread, type ThreadMessage } from './thread';

export type ThreadRow = { key: string } & (
  | { kind: 'day'; date: string }
  | { kind: 'encryption' }
  | { kind: 'devices'; isOwn: boolean }
  | { kind: 'missingKey'; messageCount: number }
  | { kind: 'incoming'; message: ThreadMessage }
  | { kind: 'outgoing'; message: ThreadMessage; status: DeliveryStatus }
  | { kind: 'pending'; entry: OutboxEntry }
);

function buildNoticeRows(thread: Thread, afterSequence: number, beforeSequence: number) {
  const isInRange = (sequence: number | null) =>
    sequence !== null && sequence >= afterSequence && sequence < beforeSequence;
  const deviceRows = thread.deviceNotices
    .filter(notice => isInRange(notice.afterSequence))
    .map((notice): ThreadRow => ({
      kind: 'devices',
      key: `devices:${notice.userId}:${notice.afterSequence}`,
      isOwn: notice.userId === thread.conversation.me.userId,
    }));
  const encryptionRow: ThreadRow = { kind: 'encryption', key: 'encryption' };
  return isInRange(thread.plaintextLimit) ? [encryptionRow, ...deviceRows] : deviceRows;
}

/** Lays a thread out from oldest to newest, with day separators, notices and the outbox. */
export function buildThreadRows(thread: Thread): ThreadRow[] {
  const rows: ThreadRow[] = [];
  let dayEnd = 0;

  function pushDayRow(timestamp: string): void {
    if (Date.parse(timestamp) > dayEnd) {
      dayEnd = DateTime.fromISO(timestamp).endOf('day').toMillis();
      rows.push({ kind: 'day', key: `day:${dayEnd}`, date: timestamp });
    }
  }

  function pushMessageRow(message: ThreadMessage): void {
    const { content, sequence } = message;
    const lastRow = rows.at(-1);
    // A replayed message repeats an ID, and keys must be unique.
    const key = content.kind === 'unreadable' ? `unreadable:${sequence}` : message.id;
    if (content.kind === 'unreadable' && content.reason === 'missingKey') {
      if (lastRow?.kind === 'missingKey') {
        lastRow.messageCount += 1;
      } else {
        rows.push({ kind: 'missingKey', key, messageCount: 1 });
      }
      return;
    }
    pushDayRow(message.sentAt);
    rows.push(
      isIncoming(thread, message)
        ? { kind: 'incoming', key, message }
        : { kind: 'outgoing', key, message, status: getDeliveryStatus(thread, message) }
    );
  }

  let previousSequence = thread.firstLoadedPage === 0 ? 0 : (thread.messages[0]?.sequence ?? 1) - 1;
  for (const message of thread.messages) {
    rows.push(...buildNoticeRows(thread, previousSequence, message.sequence));
    pushMessageRow(message);
    previousSequence = message.sequence;
  }
  rows.push(...buildNoticeRows(thread, previousSequence, Infinity));
  for (const entry of thread.outbox) {
    pushDayRow(entry.createdAt);
    rows.push({ kind: 'pending', key: entry.id, entry });
  }
  return rows;
}
