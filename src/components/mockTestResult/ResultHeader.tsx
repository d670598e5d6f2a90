import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import XIcon from 'lucide-react-native/icons/x';
import { colors } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { IconButton } from '../common/IconButton';
import { HeaderBar, MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { Typography } from '../common/Typography';

interface ResultHeaderProps {
  title: string;
  subtitle: string;
  /** Draws light content, for a gradient background. */
  isInverse?: boolean;
  trailing?: ReactNode;
}

export function ResultHeader({
  title,
  subtitle,
  isInverse = false,
  trailing,
}: ResultHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <HeaderBar>
      <IconButton
        variant={isInverse ? 'inverse' : 'surface'}
        label={t('close')}
        icon={XIcon}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Typography
          variant={isInverse ? 'subheading' : 'heading'}
          role="heading"
          color={isInverse ? colors.textInverse : colors.text}
          maxFontScale={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Typography>
        <Typography
          variant="caption"
          color={isInverse ? colors.textInverseSecondary : colors.textSecondary}
          maxFontScale={MAX_HEADER_FONT_SCALE}
        >
          {subtitle}
        </Typography>
      </View>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
