import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { TalkOrb } from '../design';
import { useServices } from '../native/services';
import { SideLabel, useSideStyles, type SideProps } from './SideLabel';

/** A shorter press is a tap, which records until the next tap. */
const MIN_HOLD_DURATION_MS = 350;
/** The finger may drift this far, in points, without ending the recording. */
const MAX_DRIFT_DISTANCE = 1000;

interface TalkButtonProps extends SideProps {
  isRecording: boolean;
  level: SharedValue<number>;
  onStart: () => void;
  onStop: () => void;
}

/** Hold to talk. A tap, or a screen reader's activation, starts and stops instead. */
export function TalkButton({ isRecording, level, onStart, onStop, ...side }: TalkButtonProps) {
  const { t } = useTranslation();
  const styles = useSideStyles();
  const { haptics } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const holdStartTime = useRef<number | null>(null);

  function toggleRecording() {
    if (side.disabled) return;
    haptics.trigger('impact');
    if (isRecording) {
      onStop();
    } else {
      onStart();
    }
  }

  const gesture = useLongPressGesture({
    runOnJS: true,
    minDuration: 0,
    maxDistance: MAX_DRIFT_DISTANCE,
    shouldCancelWhenOutside: false,
    onBegin() {
      holdStartTime.current = isRecording || side.disabled ? null : Date.now();
      setIsHeld(true);
      toggleRecording();
    },
    onFinalize() {
      setIsHeld(false);
      const startTime = holdStartTime.current;
      if (startTime !== null && Date.now() - startTime >= MIN_HOLD_DURATION_MS) {
        haptics.trigger('selection');
        onStop();
      }
    },
  });

  const recordingHint = isHeld ? 'releaseToTranslate' : 'tapToTranslate';
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t(`voice.conversation.${isRecording ? 'finishLabel' : 'speakLabel'}`, {
          language: side.languageName,
        })}
        aria-disabled={side.disabled}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={toggleRecording}
        style={[styles.side, side.isInline && styles.inline, side.disabled && styles.disabled]}
      >
        <TalkOrb
          active={isRecording}
          level={isRecording ? level : undefined}
          tone={side.tone}
          size={side.orbSize}
        />
        <SideLabel {...side} hint={isRecording ? recordingHint : 'holdToTalk'} />
      </View>
    </GestureDetector>
  );
}
