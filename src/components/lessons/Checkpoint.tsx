import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { getSpokenText } from '../../domain/richText/spokenText';
import { useHaptics } from '../../hooks/useHaptics';
import type { CheckpointOption } from '../../types/content';
import { PressableCard } from '../common/Card';
import { EnterTransition } from '../common/EnterTransition';
import { OutcomeIcon } from '../common/OutcomeIcon';
import { RichText } from '../richText/RichText';

interface CheckpointProps {
  options: readonly CheckpointOption[];
  selectedOption: CheckpointOption | undefined;
  onSelect?(optionIndex: number): void;
  onFeedbackLayout?(): void;
}

function getOutcome(option: CheckpointOption): 'correct' | 'incorrect' {
  return option.correct ? 'correct' : 'incorrect';
}

/** A quick choice that can be retried until it is correct. It records no attempt. */
export function Checkpoint({
  options,
  selectedOption,
  onSelect,
  onFeedbackLayout,
}: CheckpointProps): ReactElement {
  const { t } = useTranslation('lessons');
  const haptics = useHaptics();
  const buildFeedback = (option: CheckpointOption): string =>
    t(`example.${getOutcome(option)}`, { feedback: option.feedback });

  const selectOption = (optionIndex: number): void => {
    const option = options[optionIndex];
    if (option.correct) {
      haptics.playSuccess();
    }
    AccessibilityInfo.announceForAccessibility(
      getSpokenText(buildFeedback(option)),
    );
    onSelect?.(optionIndex);
  };

  return (
    <View role="radiogroup" style={styles.options}>
      {options.map((option, optionIndex) => (
        <PressableCard
          key={option.text}
          role="radio"
          label={getSpokenText(option.text)}
          aria-checked={option === selectedOption}
          disabled={selectedOption?.correct}
          tone={option === selectedOption ? getOutcome(option) : 'surface'}
          onPress={() => selectOption(optionIndex)}
          style={styles.option}
        >
          <RichText source={option.text} variant="bodyBold" />
          {option === selectedOption && (
            <OutcomeIcon outcome={getOutcome(option)} size={26} />
          )}
        </PressableCard>
      ))}
      {selectedOption && (
        <EnterTransition
          key={selectedOption.feedback}
          onLayout={onFeedbackLayout}
        >
          <RichText
            source={buildFeedback(selectedOption)}
            color={
              selectedOption.correct ? colors.correctText : colors.incorrectText
            }
          />
        </EnterTransition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
});
