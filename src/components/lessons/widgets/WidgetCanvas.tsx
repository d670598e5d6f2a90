import { createContext, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

/** Every canvas is this many units wide. A unit is 0.85 points on the smallest phone. */
export const CANVAS_WIDTH = 300;

const MAX_CANVAS_SCALE = 1.7;
const MAX_TAP_DISTANCE = 10;

export interface CanvasPoint {
  x: number;
  y: number;
}

/** Points per canvas unit. */
export const CanvasScaleContext = createContext(1);

interface WidgetCanvasProps {
  /** In canvas units. */
  height: number;
  /** Describes the drawing to screen readers. */
  label: string;
  /** Receives taps outside the overlay's elements, in canvas units. */
  onTap?(point: CanvasPoint): void;
  /** `DragHandle` and `CanvasButton` elements. */
  overlay?: ReactNode;
  /** SVG elements. */
  children: ReactNode;
}

export function WidgetCanvas({
  height,
  label,
  onTap,
  overlay,
  children,
}: WidgetCanvasProps): ReactNode {
  const [scale, setScale] = useState(1);
  const tapGesture = useTapGesture({
    testID: 'widget-canvas',
    disableReanimated: true,
    enabled: onTap !== undefined,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => onTap?.({ x: x / scale, y: y / scale }),
  });

  // Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views.
  return (
    <View style={styles.frame}>
      <View
        style={[styles.canvas, { aspectRatio: CANVAS_WIDTH / height }]}
        onLayout={event =>
          setScale(event.nativeEvent.layout.width / CANVAS_WIDTH)
        }
      >
        <GestureDetector gesture={tapGesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={label}
            style={StyleSheet.absoluteFill}
          >
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}
            >
              {children}
            </Svg>
          </View>
        </GestureDetector>
        <CanvasScaleContext value={scale}>{overlay}</CanvasScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CANVAS_WIDTH * MAX_CANVAS_SCALE,
  },
  canvas: { width: '100%' },
});
