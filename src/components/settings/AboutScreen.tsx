import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import InfoIcon from 'lucide-react-native/icons/info';
import PencilRulerIcon from 'lucide-react-native/icons/pencil-ruler';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { APP_VERSION } from '../../catalog/appInfo';
import { colors, spacing, tones, type ColorPair } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../common/Card';
import { GradientCard } from '../common/GradientCard';
import type { IconGlyph } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRowCard } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { Quin } from '../common/Quin';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollPanes } from '../common/ScrollPanes';
import { Typography } from '../common/Typography';

interface StatementCardProps {
  title: string;
  text: string;
  icon: IconGlyph;
  tone: ColorPair;
}

function StatementCard({
  title,
  text,
  icon,
  tone,
}: StatementCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={40} />
        <Typography variant="subheading" role="heading" style={styles.title}>
          {title}
        </Typography>
      </View>
      <Typography>{text}</Typography>
    </Card>
  );
}

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <ScrollPanes
        primary={
          <>
            <GradientCard>
              <View style={styles.identity}>
                <Quin pose="greeting" size={112} />
                <Typography
                  variant="title"
                  color={colors.textInverse}
                  align="center"
                  maxFontScale={1.3}
                >
                  {t('common:appName')}
                </Typography>
                <Pill
                  label={t('about.version', { version: APP_VERSION })}
                  tone={tones.inverse}
                />
              </View>
            </GradientCard>
            <StatementCard
              title={t('about.privacyTitle')}
              text={t('about.privacy')}
              icon={ShieldCheckIcon}
              tone={tones.correct}
            />
          </>
        }
        secondary={
          <>
            <StatementCard
              title={t('about.authorshipTitle')}
              text={t('about.authorship')}
              icon={PencilRulerIcon}
              tone={tones.primary}
            />
            <StatementCard
              title={t('about.affiliationTitle')}
              text={t('common:nonAffiliation')}
              icon={InfoIcon}
              tone={tones.warning}
            />
            <ListRowCard
              title={t('licenses.title')}
              subtitle={t('licenses.subtitle')}
              leading={<IconTile icon={ScrollTextIcon} tone={tones.neutral} />}
              onPress={() => navigation.navigate('Licenses')}
            />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
