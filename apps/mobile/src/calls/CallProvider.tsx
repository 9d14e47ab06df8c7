import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';

import { refreshMe } from '../api/useMe';
import { useOwnLanguage } from '../meetings/useOwnLanguage';
import { useServices } from '../native/services';
import { listCalls } from '../protocol/sdk.gen';
import type { CallParty, CallView } from '../protocol/types.gen';
import { zCallView } from '../protocol/zod.gen';
import { useIsConnected, useRealtimeEvent } from '../realtime/useRealtime';
import { useAccount } from '../state/account';
import { CallSession } from './callSession';
import { createCallState, type CallState } from './callState';
import { useCallActivity } from './useCallActivity';
import { refreshCalls } from './useRecentCalls';

interface Calls {
  /** The current call, or the last one. */
  session: CallSession | null;
  startCall(peer: CallParty, hasVideo: boolean): void;
}

const CallsContext = createContext<Calls | null>(null);

export function useCalls(): Calls {
  const calls = use(CallsContext);
  if (!calls) {
    throw new Error('useCalls requires a CallProvider');
  }
  return calls;
}

/** Rings on any screen, and owns the call so that it does not depend on one. */
export function CallProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const { realtime, userId } = useAccount();
  const navigation = use(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  const isConnected = useIsConnected();
  const { language } = useOwnLanguage();
  const [session, setSession] = useState<CallSession | null>(null);
  // Events can arrive before the render that follows `setSession`.
  const latestSession = useRef<CallSession | null>(null);

  function showOpenCall(): void {
    if (latestSession.current?.isOpen && navigation?.isReady()) navigation.navigate('Call');
  }
  useCallActivity(session);

  function openSession(state: CallState): CallSession {
    const opened = new CallSession(services, realtime, state);
    latestSession.current = opened;
    setSession(opened);
    showOpenCall();
    return opened;
  }

  function startCall(peer: CallParty, hasVideo: boolean): void {
    if (latestSession.current?.isOpen) return showOpenCall();
    const state = createCallState({ isOutgoing: true, hasVideo, peer, call: null });
    void openSession(state).join(language);
  }

  function applyCall(call: CallView): void {
    const current = latestSession.current;
    if (current?.store.getState().call?.id === call.id) {
      current.applyCall(call);
    } else if (call.status === 'ringing' && call.callee.id === userId) {
      // When two people call each other at once, the server keeps only the first call.
      current?.hangUp();
      const { hasVideo, caller: peer } = call;
      openSession(createCallState({ isOutgoing: false, hasVideo, peer, call }));
    }
  }

  useRealtimeEvent('call:state', zCallView, call => {
    applyCall(call);
    void refreshCalls(queryClient);
    if (call.endedAt) void refreshMe(queryClient);
  });

  const synchronizeCalls = useEffectEvent(async () => {
    const page = await listCalls().catch(() => null);
    page?.data.items.forEach(applyCall);
    void refreshCalls(queryClient);
  });

  useEffect(() => {
    if (isConnected) void synchronizeCalls();
  }, [isConnected]);

  // A call can ring at launch, before the navigator has mounted.
  const handleNavigationReady = useEffectEvent(showOpenCall);
  useEffect(() => navigation?.addListener('ready', () => handleNavigationReady()), [navigation]);

  useEffect(() => () => latestSession.current?.hangUp(), []);

  return <CallsContext value={{ session, startCall }}>{children}</CallsContext>;
}
