import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BinocularsIcon from 'lucide-react-native/icons/binoculars';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { colors, spacing } from '../../config/theme';
import type { LessonContent } from '../../domain/lessons';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';
import { RichText } from '../richText/RichText';

const TIP_GROUPS = [
  { field: 'recognitionCues', icon: BinocularsIcon, color: colors.correctText },
  {
    field: 'commonMistakes',
    icon: TriangleAlertIcon,
    color: colors.accentBorder,
  },
] as const;

interface TipsCardProps {
  content: LessonContent;
}

function formatList(items: readonly string[]): string {
  return items.length === 1
    ? items[0]
    : items.map(item => `- ${item}`).join('\n');
}

/** "Spot it" and "Watch out". */
export function TipsCard({ content }: TipsCardProps): ReactElement {
  const { t } = useTranslation('lessons');
  return (
    <Card style={styles.card}>
      {TIP_GROUPS.map(({ field, icon, color }) => (
        <View key={field} style={styles.group}>
          <View style={styles.heading}>
            <Icon glyph={icon} size={20} color={color} />
            <Typography variant="subheading" role="heading">
              {t(`practice.${field}`)}
            </Typography>
          </View>
          <RichText source={formatList(content[field])} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  group: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
