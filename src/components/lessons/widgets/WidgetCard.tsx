import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { getSpokenText } from '../../../domain/richText/spokenText';
import { useScreenMetrics } from '../../../hooks/useScreenMetrics';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Typography } from '../../common/Typography';
import { ChallengeCallout } from './ChallengeCallout';
import { LiveEquation } from './LiveEquation';
import type { WidgetStatus } from './useWidget';
import { WidgetAccentContext } from './WidgetAccentContext';

interface WidgetCardProps {
  widget: WidgetStatus;
  /** A few words that follow "Try it", such as "Drag the dots". */
  instruction: string;
  /** Steppers and buttons. They follow the equation, in a row that wraps. */
  controls?: ReactNode;
  /** The canvas. */
  children: ReactNode;
}

export function WidgetCard({
  widget,
  instruction,
  controls,
  children,
}: WidgetCardProps): ReactNode {
  const { t } = useTranslation('widgets');
  const accent = useContext(WidgetAccentContext);
  const { gap } = useScreenMetrics();
  const successAnnouncement = widget.isChallengeMet
    ? `${t('solved')} ${getSpokenText(widget.challenge.success)}`
    : undefined;
  return (
    <View style={styles.container}>
      <Card style={[styles.card, { gap, paddingHorizontal: gap }]}>
        <View style={styles.header}>
          <Icon glyph={Pointer} size={18} color={accent.text} />
          <Typography
            variant="overline"
            color={accent.text}
            style={styles.instruction}
          >
            {t('tryIt', { instruction })}
          </Typography>
          <IconButton
            variant="plain"
            icon={RotateCcw}
            label={t('reset')}
            disabled={widget.isInitial}
            onPress={widget.resetState}
          />
        </View>
        {children}
        <LiveEquation
          equation={widget.equation}
          announcementSuffix={successAnnouncement}
        />
        {controls ? <View style={styles.controls}>{controls}</View> : null}
      </Card>
      <ChallengeCallout
        challenge={widget.challenge}
        isMet={widget.isChallengeMet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  card: { paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
    marginBottom: -spacing.sm,
  },
  instruction: { flex: 1 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: spacing.sm,
    columnGap: spacing.lg,
  },
});
