import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollPanes } from '../common/ScrollPanes';
import { AccuracyCard } from './AccuracyCard';
import { BadgesLinkCard } from './BadgesLinkCard';
import { MockScoreCards } from './MockScoreCards';
import { SkillExtremesCard } from './SkillExtremesCard';
import { StreakCard } from './StreakCard';
import { TotalsCard } from './TotalsCard';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      <ScrollPanes
        primary={
          <>
            <TotalsCard />
            <StreakCard />
            <BadgesLinkCard />
          </>
        }
        secondary={
          <>
            <AccuracyCard />
            <SkillExtremesCard />
            <MockScoreCards />
          </>
        }
      />
    </Screen>
  );
}
