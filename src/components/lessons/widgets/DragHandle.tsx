import { type ReactNode, useContext, useRef, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { colors, radii, sizes } from '../../../config/theme';
import { WidgetAccentContext } from './WidgetAccentContext';
import { type CanvasPoint, CanvasScaleContext } from './WidgetCanvas';

const KNOB_SIZE = 22;
const HALO_SIZE = 34;
const MAX_HANDLE_SCALE = 1.35;

interface DragHandleProps {
  /** The center, in canvas units. */
  x: number;
  y: number;
  label: string;
  valueText: string;
  /** Defaults to the color of the lesson's skill. */
  color?: string;
  /** Marks the handle that a tap on the canvas moves. */
  selected?: boolean;
  /** Receives the unsnapped position; the handle follows only the `x` and `y` that come back. */
  onDrag(point: CanvasPoint): void;
  /** The screen reader's increment and decrement. */
  onStep(direction: 1 | -1): void;
  onSelect?(): void;
  /** Further screen reader actions, for a second axis. */
  customActions?: { label: string; onAction(): void }[];
}

/** Belongs in a canvas's `overlay`. The canvas's `onTap` or a `Stepper` is its tap equivalent. */
export function DragHandle({
  x,
  y,
  label,
  valueText,
  color,
  selected = false,
  onDrag,
  onStep,
  onSelect,
  customActions = [],
}: DragHandleProps): ReactNode {
  const scale = useContext(CanvasScaleContext);
  const accent = useContext(WidgetAccentContext);
  const [isDragging, setIsDragging] = useState(false);
  const dragOrigin = useRef({ x, y });

  const panGesture = usePanGesture({
    testID: label,
    disableReanimated: true,
    // Activating on the first movement takes the touch before an enclosing ScrollView does.
    minDistance: 0,
    onBegin: () => {
      dragOrigin.current = { x, y };
      setIsDragging(true);
      onSelect?.();
    },
    onUpdate: ({ translationX, translationY }) =>
      onDrag({
        x: dragOrigin.current.x + translationX / scale,
        y: dragOrigin.current.y + translationY / scale,
      }),
    onFinalize: () => setIsDragging(false),
  });

  const accessibilityActions = [
    { name: 'increment' },
    { name: 'decrement' },
    ...customActions.map(action => ({
      name: action.label,
      label: action.label,
    })),
  ];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { actionName } = nativeEvent;
    if (actionName === 'increment' || actionName === 'decrement') {
      onStep(actionName === 'increment' ? 1 : -1);
      return;
    }
    customActions.find(action => action.label === actionName)?.onAction();
  }

  const handleScale = Math.min(Math.max(scale, 1), MAX_HANDLE_SCALE);
  const targetSize = sizes.touchTarget * handleScale;
  const haloSize =
    isDragging || selected ? targetSize : HALO_SIZE * handleScale;
  const knobSize = KNOB_SIZE * handleScale;
  const backgroundColor = color ?? accent.text;
  const bounds = {
    left: x * scale - targetSize / 2,
    top: y * scale - targetSize / 2,
    width: targetSize,
    height: targetSize,
  };

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        // iOS maps `role="slider"` to no trait, which disables VoiceOver's swipe to adjust.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAction}
        style={[styles.target, bounds]}
      >
        <View
          style={[
            styles.halo,
            { backgroundColor, width: haloSize, height: haloSize },
          ]}
        />
        <View
          style={[
            styles.knob,
            { backgroundColor, width: knobSize, height: knobSize },
          ]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { position: 'absolute', borderRadius: radii.pill, opacity: 0.18 },
  knob: {
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
});
