import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** A sideways swipe while the image is not zoomed. `step` is 1 for the next image. */
  onSwipe: (step: number) => void;
}

/** Keeps a frame of `length` covered by its content at `scale`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(({ x, y }) => {
      if (scale.get() > 1) {
        scale.set(withTiming(1));
        return;
      }
      offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
      offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
      scale.set(withTiming(DOUBLE_TAP_SCALE));
    });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, doubleTap, pan)}>
      <View
        collapsable={false}
        onLayout={event => setFrame(event.nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
