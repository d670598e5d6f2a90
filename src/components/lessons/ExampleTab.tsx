import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ExampleProgress } from '../../domain/exampleProgress';
import { getSpokenText } from '../../domain/richText/spokenText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { WorkedExample } from '../../types/content';
import { ScrollIntoView } from '../common/ScrollIntoView';
import { ScrollPanes } from '../common/ScrollPanes';
import { ExampleStemCard, ExampleStepCard } from './ExampleCards';

interface ExampleTabProps {
  examples: readonly WorkedExample[];
  progress: ExampleProgress;
  onSelectOption(optionIndex: number): void;
  /** Shown above the stem. */
  children: ReactNode;
}

/** One worked example. In two panes its figure develops in place; in one, each version follows its step. */
export function ExampleTab({
  examples,
  progress,
  onSelectOption,
  children,
}: ExampleTabProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { isTwoPane } = useScreenMetrics();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const { stem, figure, steps } = examples[progress.exampleIndex];
  const visibleSteps = steps.slice(0, progress.stepIndex + 1);
  const latestFigure = visibleSteps.reduce(
    (previousFigure, step) => step.figure ?? previousFigure,
    figure,
  );
  const title =
    examples.length > 1
      ? t('example.titleWithPosition', {
          position: progress.exampleIndex + 1,
          total: examples.length,
        })
      : t('example.title');
  const interaction = {
    optionIndex: progress.optionIndex,
    onSelect: onSelectOption,
    onFeedbackLayout: () =>
      scrollRef.current?.scrollToEnd({ animated: !isMotionReduced }),
  };
  useAnnouncement(
    getSpokenText(
      progress.stepIndex === 0 ? stem : steps[progress.stepIndex].text,
    ),
  );

  const [firstStepCard, ...laterStepCards] = visibleSteps.map(
    (step, stepIndex) => (
      <ExampleStepCard
        key={stepIndex}
        step={step}
        stepNumber={stepIndex + 1}
        hasFigure={!isTwoPane}
        interaction={stepIndex === progress.stepIndex ? interaction : undefined}
      />
    ),
  );

  return (
    <ScrollPanes
      secondaryScrollRef={scrollRef}
      primary={
        <>
          {children}
          <ExampleStemCard
            title={title}
            stem={stem}
            figureId={isTwoPane ? latestFigure : figure}
          />
        </>
      }
      secondary={
        <>
          {firstStepCard}
          {laterStepCards.map(stepCard => (
            <ScrollIntoView key={stepCard.key} scrollRef={scrollRef}>
              {stepCard}
            </ScrollIntoView>
          ))}
        </>
      }
    />
  );
}
