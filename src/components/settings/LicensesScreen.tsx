import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { loadLicenses } from '../../catalog/appInfo';
import { spacing } from '../../config/theme';
import { Card } from '../common/Card';
import { useScrollContentStyle } from '../common/contentFrame';
import { ListRow } from '../common/ListRow';
import { QuinCallout } from '../common/QuinCallout';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Typography } from '../common/Typography';

function LicenseList(): ReactElement {
  const { t } = useTranslation('settings');
  const contentStyle = useScrollContentStyle();
  const [licenses] = useState(loadLicenses);
  const [expandedNames, setExpandedNames] = useState<string[]>([]);

  function toggleLicense(name: string): void {
    setExpandedNames(names =>
      names.includes(name)
        ? names.filter(other => other !== name)
        : [...names, name],
    );
  }

  return (
    <FlatList
      data={licenses}
      extraData={expandedNames}
      keyExtractor={({ name }) => name}
      windowSize={5}
      contentContainerStyle={[contentStyle, styles.list]}
      ListHeaderComponent={
        <QuinCallout pose="greeting">
          <Typography>{t('licenses.thanks')}</Typography>
        </QuinCallout>
      }
      renderItem={({ item: { name, licenseId, paragraphs } }) => {
        const isExpanded = expandedNames.includes(name);
        return (
          <Card style={styles.card}>
            <ListRow
              title={name}
              subtitle={licenseId}
              isExpanded={isExpanded}
              onPress={() => toggleLicense(name)}
            />
            {isExpanded &&
              paragraphs.map((paragraph, paragraphIndex) => (
                <Typography
                  key={paragraphIndex}
                  variant="caption"
                  style={styles.paragraph}
                >
                  {paragraph}
                </Typography>
              ))}
          </Card>
        );
      }}
    />
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen isNarrow header={<ScreenHeader title={t('licenses.title')} />}>
      <LicenseList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  paragraph: { paddingHorizontal: spacing.xs },
  card: { paddingVertical: spacing.md },
});
