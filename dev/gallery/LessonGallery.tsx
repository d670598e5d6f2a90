import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { getConcept } from '../../src/catalog/concepts';
import { Screen } from '../../src/components/common/Screen';
import { ScreenScrollView } from '../../src/components/common/ScreenScrollView';
import { Typography } from '../../src/components/common/Typography';
import {
  ExampleStemCard,
  ExampleStepCard,
} from '../../src/components/lessons/ExampleCards';
import {
  FigureCard,
  Introduction,
  SectionCards,
} from '../../src/components/lessons/IdeaCards';
import { TipsCard } from '../../src/components/lessons/TipsCard';
import { LessonWidget } from '../../src/components/lessons/widgets/LessonWidget';
import { getLessonContent } from '../../src/domain/lessons';
import { useScreenMetrics } from '../../src/hooks/useScreenMetrics';
import type {
  Concept,
  GradeBand,
  WorkedExample,
} from '../../src/types/content';

interface LessonGalleryProps {
  /** `ids` holds comma-separated concept ids. */
  params: URLSearchParams;
}

function renderIdea(concept: Concept, gradeBand: GradeBand): ReactElement {
  const content = getLessonContent(concept, gradeBand);
  return (
    <>
      <Introduction content={content} />
      <FigureCard content={content} />
      {content.widget && (
        <LessonWidget config={content.widget} skill={concept.skill} />
      )}
      <SectionCards content={content} />
      <TipsCard content={content} />
    </>
  );
}

function renderExample({
  gradeBand,
  stem,
  figure,
  steps,
}: WorkedExample): ReactElement {
  return (
    <Fragment key={stem}>
      <ExampleStemCard
        title={`Grades ${gradeBand}`}
        stem={stem}
        figureId={figure}
      />
      {steps.map((step, stepIndex) => (
        <ExampleStepCard
          key={stepIndex}
          step={step}
          stepNumber={stepIndex + 1}
          hasFigure
        />
      ))}
    </Fragment>
  );
}

/** Shows everything in each lesson at once: both explanations and every example. */
export function LessonGallery({ params }: LessonGalleryProps): ReactElement {
  const { gap } = useScreenMetrics();
  const concepts = (params.get('ids')?.split(',') ?? []).map(getConcept);
  return (
    <Screen isNarrow>
      <ScreenScrollView>
        {concepts.map(concept => (
          <View
            key={concept.id}
            testID={concept.id}
            style={{ gap, paddingVertical: gap }}
          >
            <Typography variant="heading">{concept.title}</Typography>
            {concept.beginnerBody !== undefined && renderIdea(concept, '1-2')}
            {renderIdea(concept, '3-5')}
            {concept.examples.map(renderExample)}
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
