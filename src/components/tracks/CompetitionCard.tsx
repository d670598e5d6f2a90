import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import { listTracks } from '../../catalog/tracks';
import { borderWidths, colors, spacing } from '../../config/theme';
import { MISSION_LENGTH } from '../../domain/missions';
import { suggestTrackForGrade } from '../../domain/gradeSuggestion';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useTodayMission } from '../../hooks/useTodayMission';
import type { Competition } from '../../types/content';
import { Artwork } from '../common/Artwork';
import { Card } from '../common/Card';
import { Grid } from '../common/Grid';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';
import { TrackOption } from './TrackOption';

/** The card's width, on a phone, that each character of a label needs in two columns. */
const TWO_COLUMN_WIDTH_PER_CHARACTER = 23;

interface CompetitionCardProps {
  competition: Competition;
  grade: number | null;
  selectedTrackId: string | null;
  isExpanded: boolean;
  onToggle(): void;
  onSelectTrack(trackId: string): void;
  onLayout?(event: LayoutChangeEvent): void;
}

export function CompetitionCard({
  competition,
  grade,
  selectedTrackId,
  isExpanded,
  onToggle,
  onSelectTrack,
  onLayout,
}: CompetitionCardProps): ReactElement {
  const { t } = useTranslation('start');
  const { paneWidth, textScale, gap } = useScreenMetrics();
  const answeredCount = useTodayMission(competition.id)?.answeredCount ?? 0;
  const tracks = listTracks(competition.id);
  const suggestedTrack =
    grade === null ? undefined : suggestTrackForGrade(tracks, grade);
  const maxLabelLength = Math.max(...tracks.map(({ label }) => label.length));
  const twoColumnWidth =
    maxLabelLength * TWO_COLUMN_WIDTH_PER_CHARACTER * textScale;
  const columnCount = twoColumnWidth <= paneWidth ? 2 : 1;

  const buildSubtitle = (): string => {
    if (grade === null) {
      return competition.description;
    }
    return suggestedTrack
      ? t('tracks.suggestedFor', { track: suggestedTrack.label })
      : t('tracks.startsLater', { grade: tracks[0].minGrade });
  };
  const subtitle = buildSubtitle();

  return (
    <Card
      onLayout={onLayout}
      style={[
        isExpanded ? styles.expanded : styles.collapsed,
        { padding: gap },
      ]}
    >
      <SpringPressable
        label={`${competition.name}, ${subtitle}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <Artwork name={`emblem-${competition.id}`} size={72} />
        <View style={styles.summary}>
          <View style={styles.titles}>
            <Typography variant="heading">{competition.name}</Typography>
            <Typography
              variant={suggestedTrack ? 'captionBold' : 'caption'}
              color={suggestedTrack ? colors.correctText : colors.textSecondary}
            >
              {subtitle}
            </Typography>
          </View>
          {answeredCount > 0 && (
            <Pill
              label={t('tracks.todayProgress', {
                answeredCount,
                total: MISSION_LENGTH,
              })}
            />
          )}
        </View>
        {!isExpanded && (
          <Icon glyph={ChevronDownIcon} color={colors.iconMuted} />
        )}
      </SpringPressable>
      {isExpanded && (
        <View role="radiogroup">
          <Grid columnCount={columnCount} gap={spacing.sm}>
            {tracks.map(track => (
              <TrackOption
                key={track.id}
                track={track}
                isSelected={track.id === selectedTrackId}
                isSuggested={track === suggestedTrack}
                onPress={() => onSelectTrack(track.id)}
              />
            ))}
          </Grid>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsed: { borderBottomWidth: borderWidths.pressableBottom },
  expanded: { borderColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  titles: { flexShrink: 1 },
});
