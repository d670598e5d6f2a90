import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CONCEPT_SUMMARIES, getConceptSummary } from '../../catalog/concepts';
import { colors } from '../../config/theme';
import type { LessonContent } from '../../domain/lessons';
import type { ConceptSummary } from '../../types/content';
import { QuinCallout } from '../common/QuinCallout';
import { ScrollPanes } from '../common/ScrollPanes';
import { Typography } from '../common/Typography';
import { ConceptAccuracyCard } from './ConceptAccuracyCard';
import { LinkedLessonsCard } from './LinkedLessonsCard';
import { RelatedProblemsCard } from './RelatedProblemsCard';
import { TipsCard } from './TipsCard';

interface PracticeTabProps {
  concept: ConceptSummary;
  content: LessonContent;
  isJustFinished: boolean;
}

export function PracticeTab({
  concept,
  content,
  isJustFinished,
}: PracticeTabProps): ReactElement {
  const { t } = useTranslation('lessons');
  const followOns = CONCEPT_SUMMARIES.filter(({ prerequisiteIds }) =>
    prerequisiteIds.includes(concept.id),
  );
  return (
    <ScrollPanes
      primary={
        <>
          {isJustFinished && (
            <QuinCallout pose="celebrating" tone="correct">
              <Typography
                variant="heading"
                role="heading"
                color={colors.correctText}
              >
                {t('practice.finishedTitle')}
              </Typography>
              <Typography>{t('practice.finishedMessage')}</Typography>
            </QuinCallout>
          )}
          <ConceptAccuracyCard
            conceptId={concept.id}
            title={t('practice.accuracy')}
          />
          <TipsCard content={content} />
        </>
      }
      secondary={
        <>
          <RelatedProblemsCard conceptId={concept.id} />
          <LinkedLessonsCard
            title={t('practice.prerequisites')}
            concepts={concept.prerequisiteIds.map(getConceptSummary)}
          />
          <LinkedLessonsCard
            title={t('practice.followOns')}
            concepts={followOns}
          />
        </>
      }
    />
  );
}
