import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import FlagIcon from 'lucide-react-native/icons/flag';
import HashIcon from 'lucide-react-native/icons/hash';
import InfoIcon from 'lucide-react-native/icons/info';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import StarIcon from 'lucide-react-native/icons/star';
import { getCompetition } from '../../catalog/tracks';
import {
  colors,
  radii,
  spacing,
  tones,
  type ColorPair,
} from '../../config/theme';
import { listPointTiers } from '../../domain/mockTest/scoring';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { ScoringRule, Track } from '../../types/content';
import { Card } from '../common/Card';
import { Icon, type IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Typography } from '../common/Typography';

const ANSWER_FORMAT_ICONS = { choice5: ListChecksIcon, numeric: HashIcon };

interface RuleProps {
  icon: IconGlyph;
  tone: ColorPair;
  title: string;
  description: string;
}

interface PointTiersProps {
  scoring: ScoringRule;
}

interface RulesCardProps {
  track: Track;
}

function Rule({ icon, tone, title, description }: RuleProps): ReactElement {
  return (
    <View accessible style={styles.rule}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.texts}>
        <Typography variant="subheading">{title}</Typography>
        <Typography variant="caption" color={colors.textSecondary}>
          {description}
        </Typography>
      </View>
    </View>
  );
}

function PointTiers({ scoring }: PointTiersProps): ReactElement {
  const { t } = useTranslation('mockTest');
  return (
    <View style={styles.tiers}>
      {listPointTiers(scoring).map(
        ({ points, firstPosition, lastPosition }) => (
          <View key={points} accessible style={styles.tier}>
            <Typography variant="caption">
              {t('rules.questionRange', { firstPosition, lastPosition })}
            </Typography>
            <Typography variant="subheading" color={tones.correct.text}>
              {t('runner.points', { count: points })}
            </Typography>
          </View>
        ),
      )}
    </View>
  );
}

export function RulesCard({ track }: RulesCardProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const { gap } = useScreenMetrics();
  const { answerFormat } = getCompetition(track.competitionId);
  const { scoring, mockFormatNote } = track;
  return (
    <Card style={{ gap }}>
      <Typography variant="heading" role="heading">
        {t('rules.title')}
      </Typography>
      <Rule
        icon={ANSWER_FORMAT_ICONS[answerFormat]}
        tone={tones.primary}
        title={t(`rules.${answerFormat}.title`)}
        description={t(`rules.${answerFormat}.description`)}
      />
      <Rule
        icon={StarIcon}
        tone={tones.correct}
        title={t(`rules.${scoring.kind}`)}
        description={t(
          scoring.penaltyFraction ? 'rules.penalty' : 'rules.noPenalty',
        )}
      />
      {scoring.kind === 'weighted' && <PointTiers scoring={scoring} />}
      <Rule
        icon={FlagIcon}
        tone={tones.warning}
        title={t('rules.pause.title')}
        description={t('rules.pause.description')}
      />
      {mockFormatNote !== undefined && (
        <View style={styles.note}>
          <Icon glyph={InfoIcon} size={18} color={tones.neutral.text} />
          <Typography
            variant="caption"
            color={tones.neutral.text}
            style={styles.texts}
          >
            {mockFormatNote}
          </Typography>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  tiers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tier: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: tones.correct.tint,
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: tones.neutral.tint,
  },
});
