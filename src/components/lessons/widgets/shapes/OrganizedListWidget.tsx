import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import { listIntegers } from '../../../../domain/widgets/range';
import {
  formatOutcome,
  listAllOutcomes,
  type OrganizedListConfig,
  organizedListModel,
} from '../../../../domain/widgets/shapes/organizedList';
import { Block } from '../Block';
import { CanvasText } from '../CanvasText';
import { Segment } from '../Segment';
import { useWidget, type WidgetProps } from '../useWidget';
import { WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { getRowItemX } from './canvasGeometry';
import { CARD_TONES } from './cardTones';
import {
  formatSymbols,
  measureOutcomeListHeight,
  OutcomeList,
} from './OutcomeList';
import { PointButton } from './PointButton';

const CARD_PITCH = 59;
const CARD_SIZE = 52;
const CARD_Y = CARD_SIZE / 2 + 2;
const SLOT_PITCH = 36;
const SLOT_HALF_WIDTH = 13;
const SLOT_Y = CARD_SIZE + 44;
const LIST_TOP = SLOT_Y + 14;

export function OrganizedListWidget({
  config,
}: WidgetProps<OrganizedListConfig>): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  const widget = useWidget(organizedListModel, config);
  const { selection, foundOutcomes } = widget.state;
  const outcomes = useMemo(() => listAllOutcomes(config), [config]);
  const availableIndexes = organizedListModel.listMoves(config, widget.state);
  const symbols = [...formatSymbols(config.cards)];
  const distinctSymbols = [...new Set(symbols)];
  const cards = symbols.map((symbol, index) => ({
    symbol,
    x: getRowItemX(index, symbols.length, CARD_PITCH),
    isAvailable: availableIndexes.includes(index),
  }));
  return (
    <WidgetCard
      widget={widget}
      instruction={t('organizedList.instruction', { size: config.size })}
    >
      <WidgetCanvas
        height={LIST_TOP + measureOutcomeListHeight(outcomes)}
        label={t('organizedList.drawing', {
          outcomes: foundOutcomes.map(formatSymbols).join(', '),
        })}
        overlay={cards.map(({ symbol, x, isAvailable }, index) => (
          <PointButton
            key={index}
            x={x}
            y={CARD_Y}
            label={t('organizedList.card', { symbol })}
            disabled={!isAvailable}
            onPress={() => widget.applyMove(index)}
          />
        ))}
      >
        {cards.map(({ symbol, x, isAvailable }, index) => (
          <G key={index} opacity={isAvailable ? 1 : 0.25}>
            <Block
              x={x - CARD_SIZE / 2}
              y={CARD_Y - CARD_SIZE / 2}
              width={CARD_SIZE}
              height={CARD_SIZE}
              radius={12}
              tone={CARD_TONES[distinctSymbols.indexOf(symbol)]}
              label={symbol}
              labelSize={28}
            />
          </G>
        ))}
        {listIntegers(0, config.size - 1).map(index => {
          const x = getRowItemX(index, config.size, SLOT_PITCH);
          return (
            <G key={index}>
              <Segment
                start={{ x: x - SLOT_HALF_WIDTH, y: SLOT_Y }}
                end={{ x: x + SLOT_HALF_WIDTH, y: SLOT_Y }}
                color={
                  index === selection.length
                    ? colors.primary
                    : colors.borderStrong
                }
                width={3}
              />
              {index < selection.length && (
                <CanvasText x={x} y={SLOT_Y - 16} size={24}>
                  {symbols[selection[index]]}
                </CanvasText>
              )}
            </G>
          );
        })}
        <OutcomeList
          top={LIST_TOP}
          outcomes={outcomes}
          foundOutcomes={foundOutcomes}
          favorableOutcomes={config.favorable}
          highlightedOutcome={formatOutcome(config, selection)}
        />
      </WidgetCanvas>
    </WidgetCard>
  );
}
