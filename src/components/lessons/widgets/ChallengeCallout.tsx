import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { borderWidths, colors, radii, spacing } from '../../../config/theme';
import type { ChallengeText } from '../../../domain/widgets/widgetModel';
import { Typography } from '../../common/Typography';
import { RichText } from '../../richText/RichText';

interface ChallengeCalloutProps {
  challenge: ChallengeText;
  isMet: boolean;
}

export function ChallengeCallout({
  challenge,
  isMet,
}: ChallengeCalloutProps): ReactNode {
  const { t } = useTranslation('widgets');
  return (
    <View style={[styles.callout, isMet && styles.met]}>
      <View style={styles.text}>
        <Typography
          variant="bodyBold"
          color={isMet ? colors.correctText : colors.incorrectText}
        >
          {t(isMet ? 'solved' : 'challenge')}
        </Typography>
        <RichText
          variant="body"
          source={isMet ? challenge.success : challenge.prompt}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: borderWidths.regular,
    borderColor: colors.accentShade,
    backgroundColor: colors.incorrectTint,
  },
  met: { borderColor: colors.correctIcon, backgroundColor: colors.correctTint },
  text: { flex: 1 },
});
