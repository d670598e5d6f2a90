import type { ReactElement } from 'react';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { tones } from '../../config/theme';
import { IconTile } from '../common/IconTile';

/** Marks a concept that also cost points in earlier tests. */
export function RecurrenceBadge(): ReactElement {
  return <IconTile icon={RepeatIcon} tone={tones.accent} size={22} />;
}
