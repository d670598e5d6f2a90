import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { G, Rect } from 'react-native-svg';
import { colors, radii, spacing } from '../../../../config/theme';
import {
  type ArrangementConfig,
  arrangementModel,
  isClueSatisfied,
} from '../../../../domain/widgets/shapes/arrangement';
import { OutcomeIcon } from '../../../common/OutcomeIcon';
import { Typography } from '../../../common/Typography';
import { Block } from '../Block';
import { CanvasButton } from '../CanvasButton';
import { CanvasText } from '../CanvasText';
import type { WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { getRowItemX } from './canvasGeometry';
import { CARD_TONES } from './cardTones';
import { useSwapWidget } from './useSwapWidget';

const MAX_CARD_PITCH = 84;
const CARD_GAP = 6;
const CARD_TOP = 12;
const CARD_HEIGHT = 64;
const SELECTED_OFFSET = 10;
const SLOT_LABEL_Y = CARD_TOP + CARD_HEIGHT + 15;

export function ArrangementWidget({
  config,
}: WidgetProps<ArrangementConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useSwapWidget(arrangementModel, config);
  const order = widget.state;
  const pitch = Math.min(MAX_CARD_PITCH, CANVAS_WIDTH / order.length);
  const width = pitch - CARD_GAP;
  const cards = order.map((item, index) => ({
    item,
    slot: config.slots?.[index] ?? String(index + 1),
    isSelected: index === widget.selectedIndex,
    bounds: {
      x: getRowItemX(index, order.length, pitch) - width / 2,
      y: CARD_TOP,
      width,
      height: CARD_HEIGHT,
    },
  }));
  return (
    <WidgetCard widget={widget} instruction={t('shared.swapItems')}>
      <WidgetCanvas
        height={SLOT_LABEL_Y + 10}
        label={t('arrangement.drawing', { items: order.join(', ') })}
        overlay={cards.map(({ item, slot, isSelected, bounds }, index) => (
          <CanvasButton
            key={index}
            {...bounds}
            label={t('arrangement.card', { item, slot })}
            selected={isSelected}
            onPress={() => widget.selectIndex(index)}
          />
        ))}
      >
        {cards.map(({ item, slot, isSelected, bounds }) => {
          const y = isSelected ? bounds.y - SELECTED_OFFSET : bounds.y;
          return (
            <G key={item}>
              <Block
                {...bounds}
                y={y}
                radius={12}
                tone={CARD_TONES[config.items.indexOf(item)]}
                label={item}
                labelSize={20}
              />
              {isSelected && (
                <Rect
                  {...bounds}
                  y={y}
                  rx={12}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={4}
                />
              )}
              <CanvasText
                x={bounds.x + width / 2}
                y={SLOT_LABEL_Y}
                size={13}
                color={colors.textSecondary}
              >
                {slot}
              </CanvasText>
            </G>
          );
        })}
      </WidgetCanvas>
      <View style={styles.clues}>
        {config.clues.map((clue, index) => {
          const isSatisfied = isClueSatisfied(clue, order);
          return (
            <View
              key={index}
              accessible
              aria-label={t(
                isSatisfied
                  ? 'arrangement.satisfied'
                  : 'arrangement.unsatisfied',
                { clue: clue.text },
              )}
              style={[styles.clue, isSatisfied && styles.satisfiedClue]}
            >
              <OutcomeIcon
                outcome={isSatisfied ? 'correct' : 'incorrect'}
                size={24}
              />
              <Typography style={styles.clueText}>{clue.text}</Typography>
            </View>
          );
        })}
      </View>
    </WidgetCard>
  );
}

const styles = StyleSheet.create({
  clues: { alignSelf: 'center', width: '100%', maxWidth: 510, gap: spacing.xs },
  clue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  satisfiedClue: { backgroundColor: colors.correctTint },
  clueText: { flex: 1 },
});
