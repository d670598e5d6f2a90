import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import { spacing } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useContentFrameStyle } from './contentFrame';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** A header does not scroll, so its text grows less than the content does. */
export const MAX_HEADER_FONT_SCALE = 1.2;

interface HeaderBarProps {
  children: ReactNode;
}

interface ScreenHeaderProps {
  title: string;
  overline?: string;
  overlineColor?: string;
  trailing?: ReactNode;
}

/** The row at the top of a screen, for headers with their own controls. */
export function HeaderBar({ children }: HeaderBarProps): ReactElement {
  const { gap } = useScreenMetrics();
  const frameStyle = useContentFrameStyle();
  const paddingStyle = { paddingTop: gap - spacing.xs, paddingBottom: gap };
  return <View style={[frameStyle, styles.bar, paddingStyle]}>{children}</View>;
}

export function ScreenHeader({
  title,
  overline,
  overlineColor,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <HeaderBar>
      <IconButton
        label={t('back')}
        icon={ArrowLeftIcon}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        {overline !== undefined && (
          <Typography
            variant="overline"
            color={overlineColor}
            maxFontScale={MAX_HEADER_FONT_SCALE}
          >
            {overline}
          </Typography>
        )}
        <Typography
          variant="heading"
          role="heading"
          maxFontScale={MAX_HEADER_FONT_SCALE}
        >
          {title}
        </Typography>
      </View>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
