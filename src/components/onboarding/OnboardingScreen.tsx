import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { ScreenProps } from '../../navigation/routes';
import { COMPETITION_IDS } from '../../types/content';
import { Artwork } from '../common/Artwork';
import { Button } from '../common/Button';
import { EnterTransition } from '../common/EnterTransition';
import { GradientBackdrop } from '../common/GradientBackdrop';
import { Quin } from '../common/Quin';
import { Screen } from '../common/Screen';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { Typography } from '../common/Typography';

const MAX_MASCOT_SIZE = 230;
const EMBLEM_TO_MASCOT_RATIO = 0.37;
const EMBLEM_DELAY_MS = 120;

export function OnboardingScreen({
  navigation,
}: ScreenProps<'Onboarding'>): ReactElement {
  const { t } = useTranslation(['start', 'common']);
  const { windowHeight, textScale } = useScreenMetrics();
  const mascotSize = Math.min(
    MAX_MASCOT_SIZE,
    (0.3 * windowHeight) / textScale,
  );

  const footer = (
    <ScreenFooter isTransparent>
      <Typography
        variant="caption"
        color={colors.textInverseSecondary}
        align="center"
        maxFontScale={1.3}
      >
        {t('common:nonAffiliation')}
      </Typography>
      <Button
        variant="accent"
        label={t('onboarding.start')}
        onPress={() => navigation.navigate('TrackPicker')}
      />
    </ScreenFooter>
  );

  return (
    <Screen isNarrow backdrop={<GradientBackdrop />} footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Quin pose="greeting" size={mascotSize} />
        <Typography
          variant="display"
          role="heading"
          color={colors.textInverse}
          align="center"
          maxFontScale={1.2}
        >
          {t('common:appName')}
        </Typography>
        <Typography
          variant="problem"
          maxFontScale={1.2}
          color={colors.textInverseSecondary}
          align="center"
        >
          {t('onboarding.tagline')}
        </Typography>
        <View style={styles.emblems}>
          {COMPETITION_IDS.map((competitionId, emblemIndex) => (
            <EnterTransition
              key={competitionId}
              effect="scale"
              delayMs={(emblemIndex + 1) * EMBLEM_DELAY_MS}
            >
              <Artwork
                name={`emblem-${competitionId}`}
                size={mascotSize * EMBLEM_TO_MASCOT_RATIO}
              />
            </EnterTransition>
          ))}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  emblems: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.md },
});
