import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SearchIcon from 'lucide-react-native/icons/search';
import { useScreenMetrics } from '../../../hooks/useScreenMetrics';
import type { LessonScope, ScreenProps } from '../../../navigation/routes';
import { SKILLS } from '../../../types/content';
import { Grid } from '../../common/Grid';
import { IconButton } from '../../common/IconButton';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { ScreenScrollView } from '../../common/ScreenScrollView';
import { SegmentedControl } from '../../common/SegmentedControl';
import { SkillCard } from './SkillCard';

const SCOPES: readonly LessonScope[] = ['track', 'all'];

export function LessonLibraryScreen({
  navigation,
}: ScreenProps<'LessonLibrary'>): ReactElement {
  const { t } = useTranslation('lessons');
  const { isSingleColumn, isTwoPane } = useScreenMetrics();
  const [scope, setScope] = useState<LessonScope>('track');
  const columnsPerPane = isSingleColumn ? 1 : 2;
  const searchButton = (
    <IconButton
      label={t('library.search')}
      icon={SearchIcon}
      onPress={() => navigation.navigate('LessonSearch')}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('library.title')} trailing={searchButton} />
      }
    >
      <ScreenScrollView>
        <SegmentedControl
          options={SCOPES.map(value => ({
            value,
            label: t(`library.${value}`),
          }))}
          selectedValue={scope}
          onSelect={setScope}
        />
        <Grid columnCount={isTwoPane ? 2 * columnsPerPane : columnsPerPane}>
          {SKILLS.map(skill => (
            <SkillCard key={skill} skill={skill} scope={scope} />
          ))}
        </Grid>
      </ScreenScrollView>
    </Screen>
  );
}
