import { Platform } from 'react-native';
import type { Adapters } from '../adapters';
import { AndroidTimePicker } from './AndroidTimePicker';
import { clock } from './clock';
import { DialogContainer } from './DialogContainer';
import { Gradient } from './Gradient';
import { haptics } from './haptics';
import { IosTimePicker } from './IosTimePicker';
import { keepAwake } from './keepAwake';
import { notifier } from './notifier';
import { openSystemSettings } from './openSystemSettings';
import { ProgressArc } from './ProgressArc';
import { storage } from './storage';
import { useFontScale } from './useFontScale';

export const nativeAdapters: Adapters = {
  notifier,
  storage,
  clock,
  haptics,
  keepAwake,
  openSystemSettings,
  useFontScale,
  Gradient,
  ProgressArc,
  TimePicker: Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
  DialogContainer,
};
