import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Rect } from 'react-native-svg';
import { colors } from '../../../../config/theme';
import type { WidgetTone } from '../../../../domain/widgets/equation';
import {
  type CoinsConfig,
  coinsModel,
  listCoinTones,
  MAX_COINS_PER_VALUE,
} from '../../../../domain/widgets/numbers/coins';
import { listIntegers } from '../../../../domain/widgets/range';
import { CanvasButton } from '../CanvasButton';
import { CanvasText } from '../CanvasText';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, type CanvasPoint, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';
import { WIDGET_SHADES, WIDGET_TONES } from '../widgetTones';

const HEIGHT = 216;
const SUPPLY_HEIGHT = 64;
const TRAY_TOP = 70;
const COIN_PITCH = 34;

interface CoinProps extends CanvasPoint {
  radius: number;
  tone: WidgetTone;
  label: string;
}

function Coin({ x, y, radius, tone, label }: CoinProps): ReactNode {
  const color = WIDGET_TONES[tone].text;
  return (
    <>
      <Circle cx={x} cy={y + radius / 8} r={radius} fill={color} />
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={WIDGET_TONES[tone].tint}
        stroke={color}
        strokeWidth={1.5}
      />
      <Circle cx={x} cy={y} r={radius * 0.8} {...WIDGET_SHADES[tone]} />
      <CanvasText x={x} y={y} size={radius > 20 ? 19 : 14}>
        {label}
      </CanvasText>
    </>
  );
}

/** Coins lie in rows of two, and an unpaired last coin is centered. */
function getCoinOffset(coinIndex: number, coinCount: number): number {
  const isUnpaired = coinIndex === coinCount - 1 && coinIndex % 2 === 0;
  return isUnpaired ? 0 : ((coinIndex % 2) - 0.5) * COIN_PITCH;
}

export function CoinsWidget({ config }: WidgetProps<CoinsConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useWidget(coinsModel, config);
  const coinTones = listCoinTones(config.values);
  const columnWidth = (CANVAS_WIDTH - 8) / config.values.length;
  const getColumnX = (index: number): number => 4 + index * columnWidth;
  return (
    <WidgetCard widget={widget} instruction={t('coins.instruction')}>
      <WidgetCanvas
        height={HEIGHT}
        label={t('coins.drawing')}
        overlay={config.values.flatMap((value, index) => [
          <CanvasButton
            key={`add-${index}`}
            x={getColumnX(index)}
            y={0}
            width={columnWidth}
            height={SUPPLY_HEIGHT}
            label={t('coins.add', { value })}
            disabled={widget.state[index] === MAX_COINS_PER_VALUE}
            onPress={() => widget.applyMove({ index, change: 1 })}
          />,
          <CanvasButton
            key={`remove-${index}`}
            x={getColumnX(index)}
            y={TRAY_TOP}
            width={columnWidth}
            height={HEIGHT - TRAY_TOP}
            label={t('coins.remove', { value })}
            disabled={widget.state[index] === 0}
            onPress={() => widget.applyMove({ index, change: -1 })}
          />,
        ])}
      >
        <Rect
          y={TRAY_TOP}
          width={CANVAS_WIDTH}
          height={HEIGHT - TRAY_TOP}
          rx={16}
          fill={colors.surfaceMuted}
        />
        {widget.isInitial && (
          <>
            <CanvasText
              x={CANVAS_WIDTH / 2}
              y={132}
              color={colors.textSecondary}
            >
              {t('coins.addHint')}
            </CanvasText>
            <CanvasText
              x={CANVAS_WIDTH / 2}
              y={154}
              color={colors.textSecondary}
            >
              {t('coins.removeHint')}
            </CanvasText>
          </>
        )}
        {config.values.map((value, index) => {
          const centerX = getColumnX(index) + columnWidth / 2;
          return (
            <G key={index}>
              <Coin
                x={centerX}
                y={30}
                radius={28}
                tone={coinTones[index]}
                label={`${value}¢`}
              />
              {listIntegers(0, widget.state[index] - 1).map(coinIndex => (
                <Coin
                  key={coinIndex}
                  x={centerX + getCoinOffset(coinIndex, widget.state[index])}
                  y={TRAY_TOP + 21 + Math.floor(coinIndex / 2) * COIN_PITCH}
                  radius={15}
                  tone={coinTones[index]}
                  label={String(value)}
                />
              ))}
            </G>
          );
        })}
      </WidgetCanvas>
    </WidgetCard>
  );
}
