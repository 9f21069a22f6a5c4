/** Pinch, double tap and pan for a photo that is fitted inside a page. */
import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS, Sizes } from '@/constants/Layout';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: MOTION_DURATION_MS };

export interface PageSize {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

interface ZoomOptions {
  size: PageSize;
  aspectRatio: number;
  /** Setting it to false returns the photo to its fitted size. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

export function useZoomGesture({ size, aspectRatio, isZoomed, onZoomChange }: ZoomOptions) {
  const scale = useSharedValue(1);
  const offset = useSharedValue<Point>({ x: 0, y: 0 });
  const fittedWidth = Math.min(size.width, size.height * aspectRatio);
  const fittedHeight = fittedWidth / aspectRatio;

  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1, TIMING));
  }, [isZoomed, scale]);

  /** Limits an offset so that no edge of the photo moves inside the page. */
  const clampOffset = ({ x, y }: Point): Point => {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * scale.get() - size.width) / 2);
    const maxY = Math.max(0, (fittedHeight * scale.get() - size.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };

  /** Sets the offset that keeps `focus` still when the scale becomes `nextScale`. */
  const anchorOffset = (focus: Point, nextScale: number): void => {
    'worklet';
    const { x, y } = clampOffset(offset.get());
    const ratio = nextScale / scale.get();
    offset.set({
      x: x * ratio + (focus.x - size.width / 2) * (1 - ratio),
      y: y * ratio + (focus.y - size.height / 2) * (1 - ratio),
    });
  };

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onZoomChange, true))
    .onChange(({ focalX, focalY, scaleChange }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      anchorOffset({ x: focalX, y: focalY }, nextScale);
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get());
      offset.set({ x: x + changeX, y: y + changeY });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(Sizes.touch)
    .onStart(({ x, y }) => {
      scheduleOnRN(onZoomChange, !isZoomed);
      if (isZoomed) return;
      anchorOffset({ x, y }, DOUBLE_TAP_SCALE);
      scale.set(withTiming(DOUBLE_TAP_SCALE, TIMING));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap), zoomStyle };
}
