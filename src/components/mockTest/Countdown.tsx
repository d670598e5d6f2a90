import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import TimerIcon from 'lucide-react-native/icons/timer';
import {
  borderWidths,
  colors,
  radii,
  sizes,
  spacing,
  tones,
} from '../../config/theme';
import { isTimeLow } from '../../domain/mockTest/timing';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { formatDuration } from '../../i18n/formatters';
import type { MockTestSession } from '../../store/MockTestSession';
import { Icon } from '../common/Icon';
import { ProgressRing } from '../common/ProgressRing';
import { MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

interface CountdownProps {
  session: MockTestSession;
  durationSeconds: number;
  isHidden: boolean;
  onToggle(): void;
}

/** The only component that renders on every tick. */
export function Countdown({
  session,
  durationSeconds,
  isHidden,
  onToggle,
}: CountdownProps): ReactElement {
  const { t } = useTranslation('mockTest');
  const { isTablet } = useScreenMetrics();
  const remainingSeconds = useSyncExternalStore(
    session.subscribe,
    session.getRemainingSeconds,
  );
  const time = formatDuration(remainingSeconds);
  const isLow = isTimeLow(remainingSeconds);
  const textColor = isLow ? tones.warning.text : colors.text;
  const size = isTablet ? sizes.buttonHeight : sizes.touchTarget;

  return (
    <SpringPressable
      label={isHidden ? t('countdown.show') : t('countdown.hide', { time })}
      onPress={onToggle}
      style={[
        styles.pill,
        !isHidden && styles.expanded,
        isLow && styles.low,
        { minWidth: size, height: size },
      ]}
    >
      {isHidden ? (
        <Icon glyph={TimerIcon} color={textColor} />
      ) : (
        <>
          <ProgressRing
            progress={remainingSeconds / durationSeconds}
            size={22}
            thickness={4}
            color={isLow ? tones.warning.text : colors.primary}
            isAnimated={false}
          />
          <Typography
            variant="bodyBold"
            color={textColor}
            maxFontScale={MAX_HEADER_FONT_SCALE}
          >
            {time}
          </Typography>
        </>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  expanded: { paddingHorizontal: spacing.md },
  low: {
    borderColor: colors.incorrectIcon,
    backgroundColor: colors.incorrectTint,
  },
});
