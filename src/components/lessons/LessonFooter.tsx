import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getNextExampleAction } from '../../domain/exampleProgress';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import type { Lesson } from '../../hooks/useLesson';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../common/Button';
import { SaveErrorNotice } from '../common/Notice';
import { ScreenFooter } from '../common/ScreenFooter';

interface LessonFooterProps {
  conceptId: string;
  lesson: Lesson;
}

/** The footer of the Example and Practice tabs. */
export function LessonFooter({
  conceptId,
  lesson,
}: LessonFooterProps): ReactElement {
  const { t } = useTranslation('lessons');
  const navigation = useRootNavigation();
  const { exampleIndex, stepIndex } = lesson.progress;
  const guardPress = useDoubleTapGuard(
    `${lesson.tab}-${exampleIndex}-${stepIndex}`,
  );
  const exampleAction = getNextExampleAction(
    lesson.content.examples,
    lesson.progress,
  );
  return (
    <ScreenFooter>
      {lesson.tab === 'example' && (
        <>
          {lesson.hasSaveFailed && <SaveErrorNotice />}
          <Button
            label={t(`example.${exampleAction}`)}
            disabled={exampleAction === 'answerCheckpoint'}
            onPress={guardPress(lesson.advanceExample)}
          />
        </>
      )}
      {lesson.tab === 'practice' && (
        <Button
          label={t('practice.start')}
          onPress={guardPress(() =>
            navigation.navigate('ConceptPractice', { conceptId }),
          )}
        />
      )}
    </ScreenFooter>
  );
}
