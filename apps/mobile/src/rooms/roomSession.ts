import { z } from 'zod';
import { createStore } from 'zustand';

import { getErrorCode } from '../api/errors';
import { CaptionFeed } from '../meetings/captionFeed';
import type { ClientEventName, RoomParticipant, RoomView } from '../protocol/types.gen';
import { zRoomJoined, zRoomParticipant, zRoomReference, zRoomView } from '../protocol/zod.gen';
import type { Realtime } from '../realtime/realtime';

const REJOIN_DELAY_MS = 5000;
const TRANSIENT_ERROR_CODES = ['network', 'timeout', 'unavailable', 'rate_limited'];

interface RoomSessionState {
  /** Null until the first join succeeds. */
  room: RoomView | null;
  participants: RoomParticipant[];
  feed: CaptionFeed | null;
  language: string;
  /** False while joining or reconnecting. */
  isAttached: boolean;
  /** Why the user is not in the room: an error code, `room_left` or `room_moved`. */
  exitCode: string | null;
}

function applyParticipant(participants: RoomParticipant[], changed: RoomParticipant) {
  if (changed.presence === 'left' || changed.presence === 'removed') {
    return participants.filter(({ userId }) => userId !== changed.userId);
  }
  return participants.some(({ userId }) => userId === changed.userId)
    ? participants.map(current => (current.userId === changed.userId ? changed : current))
    : [...participants, changed];
}

/** The user's attendance of one room. It rejoins automatically after a disconnect. */
export class RoomSession {
  readonly store = createStore<RoomSessionState>(() => ({
    room: null,
    participants: [],
    feed: null,
    language: '',
    isAttached: false,
    exitCode: null,
  }));

  private unsubscribers: (() => void)[] = [];
  private joinTask: Promise<void> = Promise.resolve();
  private rejoinTimer?: ReturnType<typeof setTimeout>;
  /** Changes that arrive while a join is in flight, to replay over its snapshot. */
  private bufferedChanges: RoomParticipant[] | null = null;

  constructor(
    private readonly realtime: Realtime,
    private readonly userId: string,
    private readonly code: string
  ) {}

  /** Call again to change the language, or to retry after an exit. */
  join(language: string): void {
    if (this.unsubscribers.length === 0) this.subscribe();
    clearTimeout(this.rejoinTimer);
    this.store.setState({ isAttached: false, exitCode: null });
    this.joinTask = this.joinTask.then(() => this.sendJoin(language));
  }

  /** Emits a `room:` event for this room. Rejects with an `ApiError`. */
  async request(event: ClientEventName, fields: object = {}): Promise<void> {
    const roomId = this.store.getState().room?.id;
    await this.realtime.request(event, { roomId, ...fields }, z.unknown());
  }

  /** If the request is lost, the server records the departure after its own timeout. */
  async leave(): Promise<void> {
    if (this.store.getState().isAttached) await this.request('room:leave').catch(() => {});
    this.exit('room_left');
  }

  private subscribe(): void {
    const { realtime, store } = this;
    const isOwnRoom = (roomId: string) => roomId === store.getState().room?.id;
    this.unsubscribers = [
      realtime.subscribe('room:state', zRoomView, room => {
        if (!isOwnRoom(room.id)) return;
        store.setState({ room });
        if (room.state === 'ended') this.exit('room_ended');
      }),
      realtime.subscribe('room:participant', zRoomParticipant, participant => {
        this.bufferedChanges?.push(participant);
        if (isOwnRoom(participant.roomId)) this.updateParticipant(participant);
      }),
      realtime.subscribe('room:moved', zRoomReference, ({ roomId }) => {
        if (isOwnRoom(roomId)) this.exit('room_moved');
      }),
      realtime.subscribeToConnection(isConnected => {
        const { room, language } = store.getState();
        if (!room) return;
        store.setState({ isAttached: false });
        if (isConnected) this.join(language);
      }),
    ];
  }

  private updateParticipant(participant: RoomParticipant): void {
    const { participants, feed } = this.store.getState();
    this.store.setState({ participants: applyParticipant(participants, participant) });
    if (participant.presence !== 'connected') feed?.removePartial(participant.userId);
    if (participant.userId === this.userId && participant.presence === 'removed') {
      this.exit('room_removed');
    }
  }

  private async sendJoin(language: string): Promise<void> {
    const { store, realtime, code } = this;
    if (store.getState().exitCode) return;
    const bufferedChanges: RoomParticipant[] = [];
    this.bufferedChanges = bufferedChanges;
    try {
      const { room, participants } = await realtime.request(
        'room:join',
        { code, language },
        zRoomJoined
      );
      if (store.getState().exitCode) return void realtime.send('room:leave', { roomId: room.id });
      const feed = this.selectFeed(room.id, language);
      store.setState({
        room,
        feed,
        language,
        isAttached: true,
        participants: bufferedChanges
          .filter(({ roomId }) => roomId === room.id)
          .reduce(applyParticipant, participants),
      });
      feed.syncCaptions();
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (store.getState().exitCode) return;
      if (!store.getState().room || !TRANSIENT_ERROR_CODES.includes(errorCode)) {
        return this.exit(errorCode);
      }
      this.rejoinTimer = setTimeout(() => this.join(language), REJOIN_DELAY_MS);
    } finally {
      this.bufferedChanges = null;
    }
  }

  /** A new language needs every caption again. */
  private selectFeed(roomId: string, language: string): CaptionFeed {
    const { feed, language: previousLanguage } = this.store.getState();
    if (feed && !feed.isClosed && language === previousLanguage) return feed;
    feed?.close();
    return new CaptionFeed(this.realtime, 'room', roomId);
  }

  private exit(exitCode: string): void {
    clearTimeout(this.rejoinTimer);
    this.unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    const state = this.store.getState();
    state.feed?.close();
    this.store.setState({ isAttached: false, exitCode: state.exitCode ?? exitCode });
  }
}
