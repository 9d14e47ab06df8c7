import { reduceCaptions, type Caption } from './captions';
import type { StreamEvent } from './speechStream';

export type StreamStatus = 'idle' | 'starting' | 'recording' | 'finishing';

export interface StreamState {
  status: StreamStatus;
  isReconnecting: boolean;
  isPermissionDenied: boolean;
  /** The captions of the current recording, or of the last one while idle. */
  captions: Caption[];
  /** The session's total. */
  tokensUsed: number;
  /** Set when the balance is about to run out. */
  remainingSeconds: number | null;
}

type StreamAction =
  | StreamEvent
  | { type: 'requested' }
  | { type: 'permissionDenied' }
  | { type: 'microphoneOpened' }
  | { type: 'microphoneClosed' }
  | { type: 'ended' }
  | { type: 'reset' };

export const initialStreamState: StreamState = {
  status: 'idle',
  isReconnecting: false,
  isPermissionDenied: false,
  captions: [],
  tokensUsed: 0,
  remainingSeconds: null,
};

export function reduceStreamState(state: StreamState, action: StreamAction): StreamState {
  switch (action.type) {
    case 'requested':
      return { ...initialStreamState, status: 'starting' };
    case 'permissionDenied':
      return { ...state, isPermissionDenied: true };
    case 'microphoneOpened':
      return { ...state, status: 'recording' };
    case 'microphoneClosed':
      return { ...state, status: 'finishing' };
    case 'attached':
    case 'detached':
      return { ...state, isReconnecting: action.type === 'detached' };
    case 'partial':
    case 'final':
      return { ...state, captions: reduceCaptions(state.captions, action) };
    case 'usage': {
      const { tokensUsed, remainingSeconds } = action.usage;
      return { ...state, tokensUsed, remainingSeconds };
    }
    case 'ended':
      return { ...state, status: 'idle', isReconnecting: false, remainingSeconds: null };
    case 'reset':
      return initialStreamState;
  }
}
