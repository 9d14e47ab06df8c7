import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

/** Holds the running recording's controller. `stop` aborts it, as does the screen losing focus. */
export function useStopController() {
  const stopController = useRef<AbortController | null>(null);
  const stop = useCallback(() => stopController.current?.abort(), []);
  useFocusEffect(useCallback(() => stop, [stop]));
  return { stopController, stop };
}
