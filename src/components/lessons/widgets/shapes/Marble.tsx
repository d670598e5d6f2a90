import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MARBLE_TONES,
  type MarbleColor,
} from '../../../../domain/widgets/shapes/marbles';
import type { CanvasPoint } from '../WidgetCanvas';
import { Disc } from './Disc';

interface MarbleProps extends CanvasPoint {
  color: MarbleColor;
  radius: number;
}

/** The initial identifies the color for a child who cannot distinguish it. */
export function Marble({ color, ...discProps }: MarbleProps): ReactNode {
  const { t } = useTranslation('shapeWidgets');
  return (
    <Disc
      {...discProps}
      tone={MARBLE_TONES[color]}
      label={t(`colors.${color}`)[0]}
    />
  );
}
