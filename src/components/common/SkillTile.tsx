import type { ReactElement } from 'react';
import ChartPieIcon from 'lucide-react-native/icons/chart-pie';
import DiceIcon from 'lucide-react-native/icons/dice-5';
import HashIcon from 'lucide-react-native/icons/hash';
import NetworkIcon from 'lucide-react-native/icons/network';
import PuzzleIcon from 'lucide-react-native/icons/puzzle';
import ScaleIcon from 'lucide-react-native/icons/scale';
import ShapesIcon from 'lucide-react-native/icons/shapes';
import ShellIcon from 'lucide-react-native/icons/shell';
import { skillColors } from '../../config/theme';
import type { Skill } from '../../types/content';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';

const SKILL_ICONS: Record<Skill, IconGlyph> = {
  number_sense: HashIcon,
  fractions: ChartPieIcon,
  algebra: ScaleIcon,
  geometry: ShapesIcon,
  counting: NetworkIcon,
  probability: DiceIcon,
  logic: PuzzleIcon,
  patterns: ShellIcon,
};

interface SkillTileProps {
  skill: Skill;
  size?: number;
}

export function SkillTile({ skill, size }: SkillTileProps): ReactElement {
  return (
    <IconTile icon={SKILL_ICONS[skill]} tone={skillColors[skill]} size={size} />
  );
}
