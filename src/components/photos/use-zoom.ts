import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/lib/geometry/viewport';

const MAX_ZOOM_FACTOR = 4;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;

/** `x` and `y` move the photo's centre away from the frame's centre. */
type Zoom = Record<'scale' | 'x' | 'y', number>;

const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Keeps each edge of the photo from moving inside the frame. */
export function limitOffset({ scale, x, y }: Zoom, photo: Size, frame: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (photo.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (photo.height * scale - frame.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Scales by `factor` so that what lies under `focus`, a point in the frame, stays there. */
export function scaleAround(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  frame: Size,
): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM_FACTOR);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}

interface ZoomControl {
  gesture: ComposedGesture;
  style: AnimatedStyle<ViewStyle>;
}

/** Pinch, double-tap and, while zoomed in, pan. `photo` is the size at which it fits `frame`. */
export function useZoom(
  photo: Size,
  frame: Size,
  isZoomed: boolean,
  onZoomChange: (isZoomed: boolean) => void,
): ZoomControl {
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const scaled = scaleAround(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame);
      zoom.set(limitOffset(scaled, photo, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(limitOffset({ scale, x: x + changeX, y: y + changeY }, photo, frame));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const enlarged = limitOffset(
        scaleAround(NO_ZOOM, DOUBLE_TAP_ZOOM_FACTOR, { x, y }, frame),
        photo,
        frame,
      );
      zoom.set(withTiming(isZoomed ? NO_ZOOM : enlarged));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style };
}
