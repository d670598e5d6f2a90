import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import XIcon from 'lucide-react-native/icons/x';
import { colors, radii } from '../../config/theme';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { IconButton } from '../common/IconButton';
import { HeaderBar, MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { Typography } from '../common/Typography';

const BAR_HEIGHT = 14;

interface PracticeHeaderProps {
  children?: ReactNode;
}

interface ProgressHeaderProps {
  problemIndex: number;
  answeredCount: number;
  problemCount: number;
}

export function PracticeHeader({
  children,
}: PracticeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <HeaderBar>
      <IconButton label={t('close')} icon={XIcon} onPress={navigation.goBack} />
      {children}
    </HeaderBar>
  );
}

/** The header of a fixed set of problems. */
export function ProgressHeader({
  problemIndex,
  answeredCount,
  problemCount,
}: ProgressHeaderProps): ReactElement {
  const { t } = useTranslation(['practice', 'common']);
  const isMotionReduced = useReducedMotion();
  const position = problemIndex + 1;
  return (
    <PracticeHeader>
      <View
        accessible
        role="progressbar"
        aria-label={t('header.progress', { position, total: problemCount })}
        style={styles.progress}
      >
        <View style={styles.bar}>
          <Bar
            progress={answeredCount / problemCount}
            animated={!isMotionReduced}
            width={null}
            height={BAR_HEIGHT}
            borderWidth={0}
            borderRadius={radii.pill}
            color={colors.primary}
            unfilledColor={colors.border}
          />
        </View>
        <Typography variant="subheading" maxFontScale={MAX_HEADER_FONT_SCALE}>
          {t('common:ratio', { value: position, total: problemCount })}
        </Typography>
      </View>
    </PracticeHeader>
  );
}

const styles = StyleSheet.create({
  progress: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: BAR_HEIGHT,
  },
  bar: { flex: 1 },
});
