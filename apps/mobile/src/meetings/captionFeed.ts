import { createStore } from 'zustand';

import { listMeetingCaptions } from '../protocol/sdk.gen';
import type { MeetingCaptionView } from '../protocol/types.gen';
import { zMeetingCaptionView, zMeetingPartial } from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';
import { addCaptions, applyPartial, emptyCaptionLog, hasGap, removePartial } from './captionLog';

const RETRY_DELAY_MS = 3000;

export type MeetingMode = 'call' | 'room';

/** Follows the captions of one call or room in one language, and fetches those it missed. */
export class CaptionFeed {
  readonly store = createStore(() => emptyCaptionLog);
  isClosed = false;

  private readonly liveListeners = new Set<(caption: MeetingCaptionView) => void>();
  private readonly unsubscribers: (() => void)[];
  private syncTask: Promise<void> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    realtime: Realtime,
    mode: MeetingMode,
    private readonly meetingId: string
  ) {
    this.unsubscribers = [
      realtime.subscribe(`${mode}:caption`, zMeetingCaptionView, caption => {
        if (caption.meetingId === meetingId) this.addLiveCaption(caption);
      }),
      realtime.subscribe(`${mode}:partial`, zMeetingPartial, partial => {
        if (partial.meetingId === meetingId) this.store.setState(log => applyPartial(log, partial));
      }),
      realtime.subscribeToConnection(() => this.store.setState({ partials: [] })),
    ];
  }

  /** `listener` receives captions as they are spoken, and none that are fetched afterwards. */
  subscribeToLiveCaptions(listener: (caption: MeetingCaptionView) => void): () => void {
    this.liveListeners.add(listener);
    return () => void this.liveListeners.delete(listener);
  }

  /** Call after each join or reconnection. */
  syncCaptions(): void {
    clearTimeout(this.retryTimer);
    this.syncTask = this.syncTask
      .then(() => this.fetchMissedCaptions())
      .catch(() => {
        if (!this.isClosed) this.retryTimer = setTimeout(() => this.syncCaptions(), RETRY_DELAY_MS);
      });
  }

  removePartial(speakerId: string): void {
    this.store.setState(log => removePartial(log, speakerId));
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.unsubscribers.forEach(unsubscribe => unsubscribe());
    this.store.setState({ partials: [] });
  }

  private addLiveCaption(caption: MeetingCaptionView): void {
    this.store.setState(log => addCaptions(removePartial(log, caption.speaker.id), [caption]));
    this.liveListeners.forEach(listener => listener(caption));
    if (hasGap(this.store.getState())) this.syncCaptions();
  }

  private async fetchMissedCaptions(): Promise<void> {
    let hasMore = true;
    while (hasMore && !this.isClosed) {
      const { data: page } = await listMeetingCaptions({
        path: { meeting_id: this.meetingId },
        query: { startIndex: this.store.getState().nextIndex },
        throwOnError: true,
      });
      this.store.setState(log => addCaptions(log, page.items, page.nextIndex));
      hasMore = page.hasMore;
    }
  }
}
