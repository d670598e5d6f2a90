import { createContext } from 'react';
import { type ColorPair, tones } from '../../../config/theme';

/** The colors of the lesson's skill, which mark everything that the child can move. */
export const WidgetAccentContext = createContext<ColorPair>(tones.primary);
