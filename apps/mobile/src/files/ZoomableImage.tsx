import Minimize from 'lucide-react-native/icons/minimize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton, motion, spacing } from '../design';

const MAX_SCALE = 6;
const TOGGLED_SCALE = 2.5;
const TIMING = { duration: motion.normal };

interface ZoomableImageProps {
  uri: string;
  label: string;
}

/** Fills its parent. The zoom stays when `uri` changes, so two versions can be compared. */
export function ZoomableImage({ uri, label }: ZoomableImageProps) {
  const { t } = useTranslation();
  const [isZoomed, setIsZoomed] = useState(false);
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function shiftOffset(changeX: number, changeY: number) {
    'worklet';
    const maxX = (size.get().width * (scale.get() - 1)) / 2;
    const maxY = (size.get().height * (scale.get() - 1)) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -maxX, maxX));
    offsetY.set(clamp(offsetY.get() + changeY, -maxY, maxY));
  }

  function toggleZoom() {
    scale.set(withTiming(isZoomed ? 1 : TOGGLED_SCALE, TIMING));
    offsetX.set(withTiming(0, TIMING));
    offsetY.set(withTiming(0, TIMING));
    setIsZoomed(!isZoomed);
  }

  const pinch = usePinchGesture({
    onUpdate({ scaleChange, focalX, focalY }) {
      const previousScale = scale.get();
      scale.set(clamp(previousScale * scaleChange, 1, MAX_SCALE));
      // Keeps the point between the fingers where it is.
      const growth = scale.get() / previousScale - 1;
      shiftOffset(
        (size.get().width / 2 + offsetX.get() - focalX) * growth,
        (size.get().height / 2 + offsetY.get() - focalY) * growth
      );
    },
    onDeactivate: () => scheduleOnRN(setIsZoomed, scale.get() > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => shiftOffset(changeX, changeY),
  });
  const doubleTap = useTapGesture({ numberOfTaps: 2, runOnJS: true, onActivate: toggleZoom });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}>
      <GestureDetector gesture={gesture}>
        <View style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Image
              accessible
              alt={label}
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              fadeDuration={0}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon={isZoomed ? Minimize : ZoomIn}
        label={t(isZoomed ? 'files.zoomOut' : 'files.zoomIn')}
        variant="tonal"
        onPress={toggleZoom}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
