import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BadgeStatus } from '../../domain/badgeCollection';
import { ListRow } from '../common/ListRow';
import { BadgeArtwork } from './BadgeArtwork';
import { BadgeMeter } from './BadgeMeter';
import { formatBadgeProgress } from './badgeText';

interface BadgeRowProps {
  title: string;
  status: BadgeStatus;
  onSelect(status: BadgeStatus): void;
}

export function BadgeRow({
  title,
  status,
  onSelect,
}: BadgeRowProps): ReactElement {
  const { t } = useTranslation('progress');
  const { period, earnedAt } = status;
  return (
    <ListRow
      title={title}
      subtitle={formatBadgeProgress(status)}
      statusLabel={t(`badges.names.${period}`)}
      leading={
        <BadgeArtwork
          period={period}
          isEarned={earnedAt !== undefined}
          size={56}
        />
      }
      detail={<BadgeMeter progress={status} />}
      onPress={() => onSelect(status)}
    />
  );
}
