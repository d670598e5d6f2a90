import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { skillColors } from '../../config/theme';
import { LESSON_TABS, type Lesson } from '../../hooks/useLesson';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { ConceptSummary } from '../../types/content';
import { useContentFrameStyle } from '../common/contentFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { SkillTile } from '../common/SkillTile';

/** In a narrower pane, a long title needs the width of the skill tile. */
const SKILL_TILE_MIN_PANE_WIDTH = 320;

interface LessonHeaderProps {
  concept: ConceptSummary;
  lesson: Lesson;
}

export function LessonHeader({
  concept,
  lesson,
}: LessonHeaderProps): ReactElement {
  const { t } = useTranslation(['lessons', 'common']);
  const { isTwoPane, paneWidth, textScale, gap } = useScreenMetrics();
  const frameStyle = useContentFrameStyle();
  const titleProps = {
    title: concept.title,
    overline: t(`common:skills.${concept.skill}`),
    overlineColor: skillColors[concept.skill].text,
  };
  const tabs = (
    <SegmentedControl
      options={LESSON_TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
      selectedValue={lesson.tab}
      onSelect={lesson.selectTab}
    />
  );

  if (isTwoPane) {
    return (
      <ScreenHeader
        {...titleProps}
        trailing={<View style={{ width: paneWidth }}>{tabs}</View>}
      />
    );
  }
  const hasSkillTile = paneWidth / textScale >= SKILL_TILE_MIN_PANE_WIDTH;
  return (
    <>
      <ScreenHeader
        {...titleProps}
        trailing={hasSkillTile && <SkillTile skill={concept.skill} />}
      />
      <View style={[frameStyle, { paddingBottom: gap }]}>{tabs}</View>
    </>
  );
}
