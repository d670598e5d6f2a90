import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type PermissionStatus = 'granted' | 'denied';

export interface Notifier {
  /** Shows the system prompt if the user has not answered it yet. */
  requestPermission(): Promise<PermissionStatus>;
  /** Reads the permission without prompting. */
  getPermission(): Promise<PermissionStatus>;
  /** Schedules the daily reminder, replacing any earlier one, and returns its id. */
  scheduleDaily(timeHHmm: string, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
}

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Clock {
  /** Wall-clock time, which the user can move in either direction. */
  getCurrentDate(): Date;
  /** Milliseconds from an arbitrary origin; never decreases. */
  getMonotonicMs(): number;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** A gradient from the top-left corner to the bottom-right corner. */
export interface GradientProps {
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An arc that runs clockwise from the top of a circle whose diameter is `size`. */
export interface ProgressArcProps {
  /** In 0..1. */
  progress: number;
  size: number;
  thickness: number;
  color: string;
  animated: boolean;
}

/** A modal picker that is open while it is mounted. */
export interface TimePickerProps {
  timeHHmm: string;
  onConfirm(timeHHmm: string): void;
  onDismiss(): void;
}

/** A modal card that stays clear of the keyboard. `onDismiss` handles Back and backdrop taps. */
export interface DialogContainerProps {
  visible: boolean;
  onDismiss(): void;
  children: ReactNode;
}

/** Everything that needs native code. The entry point passes these to `<App>`. */
export interface Adapters {
  notifier: Notifier;
  storage: KeyValueStorage;
  clock: Clock;
  haptics: Haptics;
  keepAwake: KeepAwake;
  openSystemSettings(): Promise<void>;
  /** Returns the system text size multiplier, and re-renders when it changes. */
  useFontScale(): number;
  Gradient: ComponentType<GradientProps>;
  ProgressArc: ComponentType<ProgressArcProps>;
  TimePicker: ComponentType<TimePickerProps>;
  DialogContainer: ComponentType<DialogContainerProps>;
}
