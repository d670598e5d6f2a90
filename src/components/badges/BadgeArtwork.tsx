import type { ReactElement } from 'react';
import type { ArtName } from '../../catalog/art';
import type { BadgePeriod } from '../../types/records';
import { Artwork } from '../common/Artwork';

const LOCKED_ART_NAMES: Record<BadgePeriod, ArtName> = {
  daily: 'badge-daily-locked',
  weekly: 'badge-weekly-locked',
  monthly: 'badge-locked',
};

interface BadgeArtworkProps {
  period: BadgePeriod;
  isEarned: boolean;
  /** The width and height on a phone. */
  size: number;
}

export function BadgeArtwork({
  period,
  isEarned,
  size,
}: BadgeArtworkProps): ReactElement {
  return (
    <Artwork
      name={isEarned ? `badge-${period}` : LOCKED_ART_NAMES[period]}
      size={size}
    />
  );
}
