import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CARD_OPERATORS,
  type DigitCardsConfig,
  digitCardsModel,
  splitNumerals,
} from '../../../../domain/widgets/numbers/digitCards';
import { Block } from '../Block';
import { CanvasButton } from '../CanvasButton';
import { CanvasText } from '../CanvasText';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';

const CARD_PITCH = 60;
const CARD_WIDTH = 52;
const CARD_HEIGHT = 64;
const ROW_HEIGHT = 76;
const SELECTED_OFFSET = 7;

export function DigitCardsWidget({
  config,
}: WidgetProps<DigitCardsConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useWidget(digitCardsModel, config);
  const { digits, selectedIndex } = widget.state;
  const numerals = splitNumerals(config, digits);
  const width =
    Math.max(...numerals.map(numeral => numeral.length)) * CARD_PITCH;
  const right = (CANVAS_WIDTH + width) / 2;
  const cards = numerals.flatMap((numeral, row) =>
    [...numeral].map((digit, column) => ({
      digit,
      x: right - (numeral.length - column) * CARD_PITCH,
      y: row * ROW_HEIGHT + 10,
    })),
  );
  return (
    <WidgetCard widget={widget} instruction={t('digitCards.instruction')}>
      <WidgetCanvas
        height={numerals.length * ROW_HEIGHT + 2}
        label={t('digitCards.drawing', { numbers: numerals.join(', ') })}
        overlay={cards.map(({ digit, x, y }, index) => (
          <CanvasButton
            key={index}
            x={x}
            y={y}
            width={CARD_PITCH}
            height={CARD_HEIGHT}
            label={t('digitCards.card', { position: index + 1, digit })}
            selected={index === selectedIndex}
            onPress={() => widget.applyMove(index)}
          />
        ))}
      >
        {cards.map(({ digit, x, y }, index) => (
          <Block
            key={index}
            x={x + (CARD_PITCH - CARD_WIDTH) / 2}
            y={index === selectedIndex ? y - SELECTED_OFFSET : y}
            width={CARD_WIDTH}
            height={CARD_HEIGHT}
            radius={10}
            tone={index === selectedIndex ? 'amber' : 'purple'}
            label={digit}
            labelSize={34}
          />
        ))}
        {numerals.length === 2 && (
          <CanvasText x={right - width - 14} y={ROW_HEIGHT + 40} size={30}>
            {CARD_OPERATORS[config.operation]}
          </CanvasText>
        )}
      </WidgetCanvas>
    </WidgetCard>
  );
}
