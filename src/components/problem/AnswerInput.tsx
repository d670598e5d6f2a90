import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Problem } from '../../types/content';
import { ChoiceList, type ChoiceMarks } from './ChoiceList';
import { Keypad } from './Keypad';
import { NumericEntry } from './NumericEntry';

interface AnswerInputProps {
  problem: Problem;
  /** A choice letter or keypad input; empty if there is none. */
  answer: string;
  /** Keyed by answer. */
  marks?: ChoiceMarks;
  hasStackedChoices?: boolean;
  /** The input is read-only without it. */
  onChange?(answer: string): void;
}

/** The choices or the keypad, whichever `problem` takes. */
export function AnswerInput({
  problem,
  answer,
  marks,
  hasStackedChoices,
  onChange,
}: AnswerInputProps): ReactElement | null {
  if (problem.choices !== undefined) {
    return (
      <ChoiceList
        choices={problem.choices}
        choiceFigures={problem.choiceFigures}
        selectedLetter={answer}
        marks={marks}
        isStacked={hasStackedChoices}
        onSelect={onChange}
      />
    );
  }
  if (onChange !== undefined) {
    return (
      <View style={styles.keypadPanel}>
        <NumericEntry entry={answer} hasCaret />
        <Keypad entry={answer} onChange={onChange} />
      </View>
    );
  }
  if (answer === '') {
    return null;
  }
  const outcome = marks?.[answer] === 'correct' ? 'correct' : 'incorrect';
  return <NumericEntry entry={answer} outcome={outcome} hasCaret={false} />;
}

const styles = StyleSheet.create({
  keypadPanel: { gap: spacing.md, marginTop: 'auto' },
});
