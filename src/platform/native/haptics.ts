import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../adapters';

export const haptics: Haptics = {
  playSelection: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};
