import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ExampleStep,
  FigureId,
  RichTextSource,
} from '../../types/content';
import { Card } from '../common/Card';
import { CardHeading } from '../common/CardHeading';
import { NumberedStep } from '../problem/NumberedStep';
import { FigureView } from '../richText/FigureView';
import { RichText } from '../richText/RichText';
import { Checkpoint } from './Checkpoint';

interface ExampleStemCardProps {
  title: string;
  stem: RichTextSource;
  figureId?: FigureId;
}

interface CheckpointInteraction {
  optionIndex: number | null;
  onSelect(optionIndex: number): void;
  onFeedbackLayout(): void;
}

interface ExampleStepCardProps {
  step: ExampleStep;
  stepNumber: number;
  hasFigure: boolean;
  /** Without it the step is a past one, and its checkpoint shows the correct option. */
  interaction?: CheckpointInteraction;
}

export function ExampleStemCard({
  title,
  stem,
  figureId,
}: ExampleStemCardProps): ReactElement {
  return (
    <Card>
      <CardHeading>{title}</CardHeading>
      <RichText source={stem} variant="problem" />
      {figureId !== undefined && <FigureView figureId={figureId} />}
    </Card>
  );
}

export function ExampleStepCard({
  step,
  stepNumber,
  hasFigure,
  interaction,
}: ExampleStepCardProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { text, figure, checkpoint } = step;
  return (
    <Card>
      <NumberedStep stepNumber={stepNumber}>
        <RichText
          source={
            checkpoint ? t('example.checkpoint', { question: text }) : text
          }
        />
      </NumberedStep>
      {hasFigure && figure !== undefined && <FigureView figureId={figure} />}
      {checkpoint && (
        <Checkpoint
          options={checkpoint.options}
          selectedOption={checkpoint.options.find((option, optionIndex) =>
            interaction
              ? optionIndex === interaction.optionIndex
              : option.correct,
          )}
          onSelect={interaction?.onSelect}
          onFeedbackLayout={interaction?.onFeedbackLayout}
        />
      )}
    </Card>
  );
}
