import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../config/theme';
import type { Track } from '../../types/content';
import { PressableCard } from '../common/Card';
import { Pill } from '../common/Pill';
import { Typography } from '../common/Typography';

interface TrackOptionProps {
  track: Track;
  isSelected: boolean;
  isSuggested: boolean;
  onPress(): void;
}

export function TrackOption({
  track,
  isSelected,
  isSuggested,
  onPress,
}: TrackOptionProps): ReactElement {
  const { t } = useTranslation('start');
  const labelParts = [
    track.label,
    track.description,
    isSuggested && t('tracks.suggested'),
  ];
  return (
    <PressableCard
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      tone={isSelected ? 'selected' : 'surface'}
      onPress={onPress}
      style={styles.option}
    >
      <Typography variant="subheading">{track.label}</Typography>
      <Typography variant="caption" color={colors.textSecondary}>
        {track.description}
      </Typography>
      {isSuggested && (
        <Pill label={t('tracks.suggested')} tone={tones.correct} />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'flex-start',
    gap: 2,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
  },
});
