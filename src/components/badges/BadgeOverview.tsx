import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../config/theme';
import {
  getBadgeStatus,
  type BadgeCollection,
  type BadgeStatus,
} from '../../domain/badgeCollection';
import { BADGE_PERIODS } from '../../domain/badges';
import { Artwork } from '../common/Artwork';
import { Card } from '../common/Card';
import { EnterTransition } from '../common/EnterTransition';
import { GradientCard } from '../common/GradientCard';
import { RowList } from '../common/RowList';
import { Typography } from '../common/Typography';
import { BadgeRow } from './BadgeRow';

const STAGGER_DELAY_MS = 120;
const MAX_COUNT_FONT_SCALE = 1.3;

interface BadgeOverviewProps {
  collection: BadgeCollection;
  onSelect(status: BadgeStatus): void;
}

/** The totals, and the progress toward the badges of today, this week and this month. */
export function BadgeOverview({
  collection,
  onSelect,
}: BadgeOverviewProps): ReactElement {
  const { t } = useTranslation('progress');
  const { badgesById, earnedCounts, today } = collection;
  return (
    <>
      <GradientCard>
        <Typography variant="heading" color={colors.textInverse} align="center">
          {badgesById.size > 0
            ? t('badges.collected', { count: badgesById.size })
            : t('badges.noneCollected')}
        </Typography>
        <View style={styles.totals}>
          {BADGE_PERIODS.map((period, periodIndex) => (
            <View key={period} accessible style={styles.total}>
              <EnterTransition
                effect="scale"
                delayMs={(periodIndex + 1) * STAGGER_DELAY_MS}
              >
                <Artwork name={`badge-${period}`} size={76} />
              </EnterTransition>
              <Typography
                variant="heading"
                color={colors.textInverse}
                maxFontScale={MAX_COUNT_FONT_SCALE}
              >
                {t('number', { value: earnedCounts[period] })}
              </Typography>
              <Typography
                variant="caption"
                color={colors.textInverseSecondary}
                maxFontScale={MAX_COUNT_FONT_SCALE}
              >
                {t(`badges.periods.${period}`)}
              </Typography>
            </View>
          ))}
        </View>
      </GradientCard>
      <Card>
        <RowList>
          {BADGE_PERIODS.map(period => (
            <BadgeRow
              key={period}
              title={t(`badges.currentPeriods.${period}`)}
              status={getBadgeStatus(collection, period, today)}
              onSelect={onSelect}
            />
          ))}
        </RowList>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row' },
  total: { flex: 1, alignItems: 'center', gap: 2 },
});
