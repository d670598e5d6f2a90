import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../config/theme';
import { Typography } from './Typography';

interface CardHeadingProps {
  children: ReactNode;
}

/** The small uppercase heading at the top of a card. */
export function CardHeading({ children }: CardHeadingProps): ReactElement {
  return (
    <Typography variant="overline" role="heading" color={colors.textSecondary}>
      {children}
    </Typography>
  );
}
