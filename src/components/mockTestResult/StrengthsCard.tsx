import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StarIcon from 'lucide-react-native/icons/star';
import { getConceptSummary } from '../../catalog/concepts';
import { tones } from '../../config/theme';
import {
  findHardestCorrect,
  listStrongSkills,
} from '../../domain/mockTestReview/breakdowns';
import type { MockTestResult } from '../../hooks/useMockTestResult';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowList } from '../common/RowList';
import { SkillTile } from '../common/SkillTile';
import { SummaryRow } from '../common/SummaryRow';
import { Typography } from '../common/Typography';

const MAX_SKILL_COUNT = 2;

interface StrengthsCardProps {
  result: MockTestResult;
}

export function StrengthsCard({
  result: { review, openQuestion },
}: StrengthsCardProps): ReactElement | null {
  const { t } = useTranslation(['mockTestResult', 'common']);
  const hardest = findHardestCorrect(review.questions);
  if (hardest === undefined) {
    return null;
  }
  const strongSkills = listStrongSkills(review.questions);
  return (
    <Card>
      <Typography variant="subheading" role="heading">
        {t('strengths.title')}
      </Typography>
      <RowList>
        {strongSkills.slice(0, MAX_SKILL_COUNT).map(({ skill, ...tally }) => (
          <SummaryRow
            key={skill}
            title={t(`common:skills.${skill}`)}
            subtitle={t('tally', tally)}
            leading={<SkillTile skill={skill} />}
          />
        ))}
        <ListRow
          title={getConceptSummary(hardest.conceptId).title}
          subtitle={t('strengths.hardest', { position: hardest.position })}
          leading={<IconTile icon={StarIcon} tone={tones.accent} />}
          onPress={() => openQuestion(hardest)}
        />
      </RowList>
    </Card>
  );
}
