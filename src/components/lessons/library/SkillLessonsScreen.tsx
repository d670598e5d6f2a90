import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { skillColors } from '../../../config/theme';
import { useLibraryConcepts } from '../../../hooks/useLibraryConcepts';
import type { ScreenProps } from '../../../navigation/routes';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { LessonList } from './LessonList';

export function SkillLessonsScreen({
  route,
}: ScreenProps<'SkillLessons'>): ReactElement {
  const { skill, scope } = route.params;
  const { t } = useTranslation(['lessons', 'common']);
  const concepts = useLibraryConcepts(scope).filter(
    concept => concept.skill === skill,
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`common:skills.${skill}`)}
          overline={t(`library.${scope}`)}
          overlineColor={skillColors[skill].text}
        />
      }
    >
      <LessonList concepts={concepts} />
    </Screen>
  );
}
