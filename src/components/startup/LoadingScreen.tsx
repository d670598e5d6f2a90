import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { Quin } from '../common/Quin';
import { Screen } from '../common/Screen';
import { Typography } from '../common/Typography';

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <Screen
      backdrop={<View style={[StyleSheet.absoluteFill, styles.backdrop]} />}
    >
      <View style={styles.content}>
        <Quin pose="greeting" size={180} />
        <Typography variant="subheading" color={colors.textInverse}>
          {t('loading')}
        </Typography>
        <ActivityIndicator aria-hidden color={colors.textInverse} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The color of the native launch screens, which this screen follows.
  backdrop: { backgroundColor: colors.primary },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
});
