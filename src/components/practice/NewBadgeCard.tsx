import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { BadgePeriod } from '../../types/records';
import { Artwork } from '../common/Artwork';
import { EnterTransition } from '../common/EnterTransition';
import { ListRowCard } from '../common/ListRow';

/** The badge follows the last star. */
const BADGE_DELAY_MS = 950;

interface NewBadgeCardProps {
  period: BadgePeriod;
}

export function NewBadgeCard({ period }: NewBadgeCardProps): ReactElement {
  const { t } = useTranslation('practice');
  const navigation = useRootNavigation();
  return (
    <ListRowCard
      overline={t('summary.newBadge')}
      title={t(`summary.badges.${period}`)}
      leading={
        <EnterTransition effect="scale" delayMs={BADGE_DELAY_MS}>
          <Artwork name={`badge-${period}`} size={56} />
        </EnterTransition>
      }
      onPress={() => navigation.navigate('Badges')}
    />
  );
}
