import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Adapters } from '../src/platform/adapters';
import { FakeNotifier } from './FakeNotifier';
import { ModalDialogContainer } from './standIns/ModalDialogContainer';
import { StepperTimePicker } from './standIns/StepperTimePicker';
import { SvgGradient } from './standIns/SvgGradient';
import { SvgProgressArc } from './standIns/SvgProgressArc';

/** Returns stand-ins for everything that needs native code. AsyncStorage itself runs in the browser. */
export function createPreviewAdapters(
  databaseName: string,
  fontScale: number,
): Adapters {
  return {
    notifier: new FakeNotifier(),
    storage: createAsyncStorage(databaseName),
    clock: {
      getCurrentDate: () => new Date(),
      getMonotonicMs: () => performance.now(),
    },
    haptics: { playSelection() {}, playSuccess() {} },
    keepAwake: { activate() {}, deactivate() {} },
    openSystemSettings: async () =>
      console.info('A phone opens its system settings here.'),
    useFontScale: () => fontScale,
    Gradient: SvgGradient,
    ProgressArc: SvgProgressArc,
    TimePicker: StepperTimePicker,
    DialogContainer: ModalDialogContainer,
  };
}
