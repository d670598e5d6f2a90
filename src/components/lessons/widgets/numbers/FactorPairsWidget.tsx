import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type FactorPairsConfig,
  factorPairsModel,
} from '../../../../domain/widgets/numbers/factorPairs';
import { createRange, listIntegers } from '../../../../domain/widgets/range';
import { Block } from '../Block';
import { Stepper } from '../Stepper';
import { useWidget, type WidgetProps } from '../useWidget';
import { CANVAS_WIDTH, WidgetCanvas } from '../WidgetCanvas';
import { WidgetCard } from '../WidgetCard';

const HEIGHT = 160;
const MAX_TILE_PITCH = 36;

export function FactorPairsWidget({
  config,
}: WidgetProps<FactorPairsConfig>): ReactNode {
  const { t } = useTranslation('numberWidgets');
  const widget = useWidget(factorPairsModel, config);
  const { tileCount } = config;
  const { columns } = widget.state;
  const rowCount = Math.ceil(tileCount / columns);
  const remainder = tileCount % columns;
  const pitch = Math.min(
    MAX_TILE_PITCH,
    (CANVAS_WIDTH - 4) / columns,
    (HEIGHT - 4) / rowCount,
  );
  const left = (CANVAS_WIDTH - columns * pitch) / 2;
  const top = (HEIGHT - rowCount * pitch) / 2;
  return (
    <WidgetCard
      widget={widget}
      instruction={t('factorPairs.instruction')}
      controls={
        <Stepper
          label={t('factorPairs.columns')}
          value={columns}
          range={createRange(1, tileCount)}
          onChange={widget.applyMove}
        />
      }
    >
      <WidgetCanvas
        height={HEIGHT}
        label={t('factorPairs.drawing', { tileCount, columns, remainder })}
      >
        {listIntegers(0, tileCount - 1).map(index => (
          <Block
            key={index}
            x={left + (index % columns) * pitch}
            y={top + Math.floor(index / columns) * pitch}
            width={pitch * 0.86}
            height={pitch * 0.86}
            radius={pitch / 6}
            tone={index < tileCount - remainder ? 'purple' : 'amber'}
          />
        ))}
      </WidgetCanvas>
    </WidgetCard>
  );
}
