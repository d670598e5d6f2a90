import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import { CONCEPT_SUMMARIES } from '../../../catalog/concepts';
import {
  borderWidths,
  colors,
  radii,
  sizes,
  spacing,
  textVariants,
} from '../../../config/theme';
import { searchLessons } from '../../../domain/lessonSearch';
import { useScreenMetrics } from '../../../hooks/useScreenMetrics';
import type { ScreenProps } from '../../../navigation/routes';
import { EmptyState } from '../../common/EmptyState';
import { IconButton } from '../../common/IconButton';
import { Screen } from '../../common/Screen';
import { HeaderBar } from '../../common/ScreenHeader';
import { LessonList } from './LessonList';

const MAX_QUERY_LENGTH = 60;

export function LessonSearchScreen({
  navigation,
}: ScreenProps<'LessonSearch'>): ReactElement {
  const { t } = useTranslation(['lessons', 'common']);
  const { textScale } = useScreenMetrics();
  const [query, setQuery] = useState('');

  const header = (
    <HeaderBar>
      <IconButton
        label={t('common:back')}
        icon={ArrowLeftIcon}
        onPress={navigation.goBack}
      />
      <TextInput
        accessibilityLabel={t('library.search')}
        placeholder={t('library.search')}
        placeholderTextColor={colors.textSecondary}
        value={query}
        onChangeText={setQuery}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        allowFontScaling={false}
        style={[
          styles.input,
          { fontSize: textVariants.problem.fontSize * textScale },
        ]}
      />
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <LessonList
        concepts={searchLessons(CONCEPT_SUMMARIES, query)}
        emptyState={
          <EmptyState
            pose="thinking"
            title={t('library.noResultsTitle')}
            message={t('library.noResultsMessage', { query: query.trim() })}
            action={{
              label: t('library.clearSearch'),
              onPress: () => setQuery(''),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: borderWidths.regular,
    borderColor: colors.primary,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: textVariants.problem.fontFamily,
  },
});
