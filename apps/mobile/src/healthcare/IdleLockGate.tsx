import { useCallback, useEffect, useLayoutEffect, useMemo, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useMe } from '../api/useMe';
import { ActivityContext, useIsScreenLocked } from '../design';
import { useServices } from '../native/services';
import { zStreamFinal } from '../protocol/zod.gen';
import { useRealtimeEvent } from '../realtime/useRealtime';
import { useAccount } from '../state/account';
import { useRuntime } from '../state/runtime';
import { stopPlayback } from '../voice/playbackQueue';
import { IdleLock } from './idleLock';
import { IdleLockView } from './IdleLockView';

/** Covers `children` without unmounting them, so unlocking returns to the same screen and text. */
export function IdleLockGate({ children }: PropsWithChildren) {
  const runtime = useRuntime();
  const account = useAccount();
  const { uptime } = useServices();
  const me = useMe().data;
  const isServerLocked = useStore(runtime.serverLock.store, state => state.isLocked);
  const idleLock = useMemo(
    () => new IdleLock(runtime, account, uptime),
    [runtime, account, uptime]
  );
  // A 423 also reaches an account whose cached profile predates healthcare mode.
  const isEnforced = me?.accountType === 'healthcare' || isServerLocked;
  const isLocked = useStore(idleLock.store, state => state.isLocked) && isEnforced;

  useEffect(() => (isEnforced ? idleLock.start() : undefined), [idleLock, isEnforced]);

  useEffect(() => {
    // The lock cannot send a code without the profile's address.
    if (isServerLocked && !me) {
      void runtime.auth.expire();
    }
  }, [isServerLocked, me, runtime]);

  useLayoutEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    useIsScreenLocked.setState(true);
    Keyboard.dismiss();
    stopPlayback();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => {
      useIsScreenLocked.setState(false);
      backSubscription?.remove();
    };
  }, [isLocked]);

  const recordActivity = useCallback(() => {
    if (isEnforced) {
      idleLock.recordActivity();
    }
  }, [idleLock, isEnforced]);
  useRealtimeEvent('stream:final', zStreamFinal, recordActivity);

  /** Takes the touch only if it finds the app locked, so that it presses nothing underneath. */
  function shouldCaptureTouch(): boolean {
    recordActivity();
    return isEnforced && idleLock.isLocked;
  }

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={shouldCaptureTouch}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        <ActivityContext value={recordActivity}>{children}</ActivityContext>
      </View>
      {isLocked && me && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <IdleLockView email={me.email} onUnlockKey={key => idleLock.unlockWithKey(key)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
