import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { GradientBackdrop } from '../common/GradientBackdrop';
import { Quin } from '../common/Quin';
import { Screen } from '../common/Screen';

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Screen backdrop={<GradientBackdrop />}>
      <View style={styles.content}>
        <Quin pose="greeting" size={180} />
        <ActivityIndicator
          aria-label={t('loading')}
          color={colors.textInverse}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
