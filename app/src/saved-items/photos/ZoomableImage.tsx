import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;
const SWIPE_DISTANCE = 60;

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called for a swipe while the image is not zoomed: 1 is towards the next image. */
  onSwipe(step: number): void;
}

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
    });
  // The offset is in points of the unzoomed image, from its centre.
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      const range = (1 - 1 / scale.value) / 2;
      offset.value = {
        x: clamp(offset.value.x + changeX / scale.value, -range * width, range * width),
        y: clamp(offset.value.y + changeY / scale.value, -range * height, range * height),
      };
    })
    .onEnd(({ translationX }) => {
      if (scale.value === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  const transformStyle = useAnimatedStyle(() => {
    const range = (1 - 1 / scale.value) / 2;
    return {
      transform: [
        { scale: scale.value },
        { translateX: clamp(offset.value.x, -range * width, range * width) },
        { translateY: clamp(offset.value.y, -range * height, range * height) },
      ],
    };
  }, [scale, offset, width, height]);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.fill, transformStyle]}>
          <Image
            source={{ uri }}
            resizeMode="contain"
            accessible
            aria-label={label}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
});
