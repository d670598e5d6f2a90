import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { colors, radii, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Typography } from './Typography';

interface NoticeProps {
  message: string;
}

/** An inline warning, announced when it appears. */
export function Notice({ message }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon glyph={TriangleAlertIcon} size={18} color={colors.incorrectText} />
      <Typography
        variant="captionBold"
        color={colors.incorrectText}
        maxFontScale={1.4}
        style={styles.message}
      >
        {message}
      </Typography>
    </View>
  );
}

export function SaveErrorNotice(): ReactElement {
  const { t } = useTranslation();
  return <Notice message={t('saveError')} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accentTint,
  },
  message: { flex: 1 },
});
