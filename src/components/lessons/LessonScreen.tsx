import type { ReactElement } from 'react';
import { getConcept } from '../../catalog/concepts';
import { useLesson } from '../../hooks/useLesson';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../common/Screen';
import { ExampleTab } from './ExampleTab';
import { GradeBandPicker } from './GradeBandPicker';
import { IdeaTab } from './IdeaTab';
import { LessonFooter } from './LessonFooter';
import { LessonHeader } from './LessonHeader';
import { PracticeTab } from './PracticeTab';
import { SourceProblemCard } from './SourceProblemCard';

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactElement {
  const { conceptId, problemId } = route.params;
  const concept = getConcept(conceptId);
  const lesson = useLesson(concept);
  const { tab, content, gradeBand, progress } = lesson;
  const gradeBandPicker = (
    <GradeBandPicker
      grades={concept}
      gradeBand={gradeBand}
      onSelect={lesson.selectGradeBand}
    />
  );

  return (
    <Screen
      header={<LessonHeader concept={concept} lesson={lesson} />}
      footer={
        tab !== 'idea' && <LessonFooter conceptId={conceptId} lesson={lesson} />
      }
    >
      {tab === 'idea' && (
        <IdeaTab
          content={content}
          skill={concept.skill}
          onOpenExample={() => lesson.selectTab('example')}
        >
          {problemId !== undefined && (
            <SourceProblemCard problemId={problemId} />
          )}
          {concept.beginnerBody !== undefined && gradeBandPicker}
        </IdeaTab>
      )}
      {tab === 'example' && (
        <ExampleTab
          key={progress.exampleIndex}
          examples={content.examples}
          progress={progress}
          onSelectOption={lesson.selectOption}
        >
          {gradeBandPicker}
        </ExampleTab>
      )}
      {tab === 'practice' && (
        <PracticeTab
          concept={concept}
          content={content}
          isJustFinished={lesson.isJustFinished}
        />
      )}
    </Screen>
  );
}
