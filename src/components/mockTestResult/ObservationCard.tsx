import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DicesIcon from 'lucide-react-native/icons/dices';
import EraserIcon from 'lucide-react-native/icons/eraser';
import FlagIcon from 'lucide-react-native/icons/flag';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import ZapIcon from 'lucide-react-native/icons/zap';
import { tones } from '../../config/theme';
import type { Observation } from '../../domain/mockTestReview/observations';
import { formatDuration } from '../../i18n/formatters';
import { Card } from '../common/Card';
import type { IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { QuinCallout } from '../common/QuinCallout';
import { RichText } from '../richText/RichText';
import { formatPositions } from './questionText';

const OBSERVATION_ICONS: Record<Observation['kind'], IconGlyph> = {
  slowWithBlanks: HourglassIcon,
  rushed: ZapIcon,
  changed: EraserIcon,
  freeGuesses: DicesIcon,
  uncheckedFlags: FlagIcon,
};

interface ObservationCardProps {
  observation: Observation;
  /** The mascot says the primary observation. The others have an icon. */
  isPrimary: boolean;
}

function getMessageValues(observation: Observation): {
  count: number;
  positions?: string;
  time?: string;
} {
  switch (observation.kind) {
    case 'slowWithBlanks':
      return {
        count: observation.blankCount,
        positions: formatPositions([observation.question]),
        time: formatDuration(observation.question.elapsedSeconds),
      };
    case 'rushed':
    case 'changed':
      return {
        count: observation.questions.length,
        positions: formatPositions(observation.questions),
        time: formatDuration(observation.questions[0].elapsedSeconds),
      };
    case 'freeGuesses':
      return { count: observation.blankCount };
    case 'uncheckedFlags':
      return {
        count: observation.flagCount,
        time: formatDuration(observation.remainingSeconds),
      };
  }
}

export function ObservationCard({
  observation,
  isPrimary,
}: ObservationCardProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const message = (
    <RichText
      source={t(
        `observations.${observation.kind}`,
        getMessageValues(observation),
      )}
    />
  );
  if (isPrimary) {
    return <QuinCallout>{message}</QuinCallout>;
  }
  return (
    <Card style={styles.row}>
      <IconTile
        icon={OBSERVATION_ICONS[observation.kind]}
        tone={tones.warning}
      />
      <View style={styles.message}>{message}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
