import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';

interface AnswerActionsProps {
  inputKind: 'choices' | 'keypad';
  hasAnswer: boolean;
  onCheck(): void;
  /** Set while part of the input is below the screen's edge. */
  onScrollDown?(): void;
  /** "Show solution" is hidden without it. */
  onRequestSolution?(): void;
}

/** The footer's buttons while the student is answering. */
export function AnswerActions({
  inputKind,
  hasAnswer,
  onCheck,
  onScrollDown,
  onRequestSolution,
}: AnswerActionsProps): ReactElement {
  const { t } = useTranslation('practice');
  const guardPress = useDoubleTapGuard();
  return (
    <ButtonRow endsWithPrimary>
      {onRequestSolution && (
        <Button
          variant="secondary"
          label={t('showSolution')}
          onPress={guardPress(onRequestSolution)}
        />
      )}
      {onScrollDown && !hasAnswer ? (
        <Button
          icon={ArrowDownIcon}
          label={t(`scrollToInput.${inputKind}`)}
          onPress={onScrollDown}
        />
      ) : (
        <Button label={t('check')} disabled={!hasAnswer} onPress={onCheck} />
      )}
    </ButtonRow>
  );
}
