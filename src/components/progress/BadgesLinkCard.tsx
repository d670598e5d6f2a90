import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BADGE_PERIODS } from '../../domain/badges';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../hooks/useStore';
import { selectBadges } from '../../store/missionSelectors';
import { BadgeArtwork } from '../badges/BadgeArtwork';
import { ListRowCard } from '../common/ListRow';

export function BadgesLinkCard(): ReactElement {
  const { t } = useTranslation('progress');
  const navigation = useRootNavigation();
  const badges = useFocusedSelector(selectBadges);
  return (
    <ListRowCard
      title={t('badges.title')}
      subtitle={t('badges.earnedCount', { count: badges.length })}
      trailing={
        <View style={styles.badges}>
          {BADGE_PERIODS.map(period => (
            <BadgeArtwork
              key={period}
              period={period}
              isEarned={badges.some(badge => badge.period === period)}
              size={44}
            />
          ))}
        </View>
      }
      onPress={() => navigation.navigate('Badges')}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row' },
});
