import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { AnswerSheet } from '../../store/MockTestSession';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { EnterTransition } from '../common/EnterTransition';
import { QuestionGrid, QuestionGridHeading } from './QuestionGrid';

interface QuestionSheetProps {
  answerSheet: AnswerSheet;
  onOpenQuestion(questionIndex: number): void;
  onSubmit(): void;
  onClose(): void;
}

/** A bottom sheet. It is not a `Modal`, because iOS cannot present the submit dialog while one is closing. */
export function QuestionSheet({
  answerSheet,
  onOpenQuestion,
  onSubmit,
  onClose,
}: QuestionSheetProps): ReactElement {
  const { t } = useTranslation(['mockTest', 'common']);
  const insets = useSafeAreaInsets();
  const { paneWidth, gutter, gap } = useScreenMetrics();
  const guardPress = useDoubleTapGuard();
  useAnnouncement(t('grid.title'));
  const gutterStyle = { paddingHorizontal: gutter };
  const sheetStyle = {
    width: paneWidth + 2 * gutter,
    // The countdown stays in view above the sheet.
    marginTop: insets.top + sizes.buttonHeight + spacing.sm,
    paddingTop: gutter,
    paddingBottom: Math.max(insets.bottom, gap),
  };

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <Pressable
        accessibilityRole="none"
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <EnterTransition style={[styles.sheet, sheetStyle]}>
        <View style={gutterStyle}>
          <QuestionGridHeading answerSheet={answerSheet} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[gutterStyle, styles.grid]}
        >
          <QuestionGrid
            answerSheet={answerSheet}
            width={paneWidth}
            onOpenQuestion={onOpenQuestion}
          />
        </ScrollView>
        <View style={gutterStyle}>
          <ButtonRow>
            <Button
              variant="secondary"
              label={t('common:close')}
              onPress={guardPress(onClose)}
            />
            <Button label={t('submit')} onPress={guardPress(onSubmit)} />
          </ButtonRow>
        </View>
      </EnterTransition>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  grid: { paddingVertical: spacing.sm },
});
