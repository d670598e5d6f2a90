import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getSpokenText } from '../../domain/richText/spokenText';
import type { Problem } from '../../types/content';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { FigureView } from '../richText/FigureView';
import { RichText } from '../richText/RichText';
import { NumberedStep } from './NumberedStep';

interface SolutionCardProps {
  problem: Problem;
  visibleStepCount: number;
  /** The card has no buttons without it. */
  onRevealSteps?(visibleStepCount: number): void;
}

export function SolutionCard({
  problem,
  visibleStepCount,
  onRevealSteps,
}: SolutionCardProps): ReactElement {
  const { t } = useTranslation('practice');
  const { solutionSteps, solutionFigure } = problem;
  const stepCount = solutionSteps.length;
  const isComplete = visibleStepCount >= stepCount;
  // The first step appears unasked, and the figure could give the answer away.
  const isFigureVisible = solutionFigure !== undefined && visibleStepCount > 1;
  const revealNextStep = (): void => {
    AccessibilityInfo.announceForAccessibility(
      getSpokenText(solutionSteps[visibleStepCount]),
    );
    onRevealSteps?.(visibleStepCount + 1);
  };

  return (
    <Card>
      <CardHeading>
        {isComplete
          ? t('solution.title')
          : t('solution.titleWithStep', {
              stepNumber: visibleStepCount,
              stepCount,
            })}
      </CardHeading>
      {solutionSteps.slice(0, visibleStepCount).map((step, stepIndex) => (
        <NumberedStep key={stepIndex} stepNumber={stepIndex + 1}>
          <RichText source={step} />
        </NumberedStep>
      ))}
      {isFigureVisible && <FigureView figureId={solutionFigure} />}
      {!isComplete && onRevealSteps && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            label={t('solution.nextStep')}
            onPress={revealNextStep}
          />
          <Button
            variant="plain"
            size="small"
            label={t('solution.showAll')}
            onPress={() => onRevealSteps(stepCount)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
