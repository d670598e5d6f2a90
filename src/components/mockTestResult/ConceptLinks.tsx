import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import PencilIcon from 'lucide-react-native/icons/pencil';
import { CONCEPT_SUMMARIES, getConceptSummary } from '../../catalog/concepts';
import { getProblem } from '../../catalog/problems';
import { getTrack } from '../../catalog/tracks';
import { spacing } from '../../config/theme';
import type { ReviewQuestion } from '../../domain/mockTestReview/questions';
import { listRelatedConceptIds } from '../../domain/mockTestReview/weakConcepts';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { CardHeading } from '../common/CardHeading';
import { ListRow } from '../common/ListRow';
import { SkillTile } from '../common/SkillTile';

const MAX_RELATED_COUNT = 2;

interface LessonGroupProps {
  title: string;
  conceptIds: readonly string[];
}

interface ConceptLinksProps {
  /** At least one. They all test the same concept. */
  questions: readonly ReviewQuestion[];
}

function LessonGroup({
  title,
  conceptIds,
}: LessonGroupProps): ReactElement | null {
  const navigation = useRootNavigation();
  if (conceptIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.group}>
      <CardHeading>{title}</CardHeading>
      {conceptIds.map(getConceptSummary).map(concept => (
        <ListRow
          key={concept.id}
          title={concept.title}
          leading={<SkillTile skill={concept.skill} size={30} />}
          onPress={() =>
            navigation.navigate('Lesson', { conceptId: concept.id })
          }
        />
      ))}
    </View>
  );
}

/** Links to a concept's lesson and practice, and to the lessons of its prerequisite and related concepts. */
export function ConceptLinks({ questions }: ConceptLinksProps): ReactElement {
  const { t } = useTranslation('mockTestResult');
  const navigation = useRootNavigation();
  const { conceptId } = questions[0];
  const concept = getConceptSummary(conceptId);
  const problems = questions.map(question => getProblem(question.problemId));
  // A content update can move a problem to another concept.
  const problemId = problems.find(problem => problem.concept === conceptId)?.id;
  const relatedIds = listRelatedConceptIds(
    concept,
    problems.flatMap(problem => problem.relatedConcepts ?? []),
    CONCEPT_SUMMARIES,
    getTrack(problems[0].trackId),
  );
  return (
    <View style={styles.links}>
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          icon={BookOpenIcon}
          label={t('conceptLinks.lesson')}
          onPress={() =>
            navigation.navigate('Lesson', { conceptId, problemId })
          }
        />
        <Button
          variant="secondary"
          size="small"
          icon={PencilIcon}
          label={t('conceptLinks.practice')}
          onPress={() => navigation.navigate('ConceptPractice', { conceptId })}
        />
      </ButtonRow>
      <LessonGroup
        title={t('conceptLinks.prerequisites')}
        conceptIds={concept.prerequisiteIds}
      />
      <LessonGroup
        title={t('conceptLinks.related')}
        conceptIds={relatedIds.slice(0, MAX_RELATED_COUNT)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { gap: spacing.md },
  group: { gap: spacing.xs },
});
