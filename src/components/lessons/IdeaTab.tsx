import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import type { LessonContent } from '../../domain/lessons';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useScrollPaging } from '../../hooks/useScrollPaging';
import type { Skill } from '../../types/content';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScrollPanes } from '../common/ScrollPanes';
import { FigureCard, Introduction, SectionCards } from './IdeaCards';
import { LessonWidget } from './widgets/LessonWidget';

interface IdeaTabProps {
  content: LessonContent;
  skill: Skill;
  onOpenExample(): void;
  /** Shown above the introduction. */
  children: ReactNode;
}

/** The introduction, figure, widget and sections. A second pane holds the widget, or else the figure and sections. */
export function IdeaTab({
  content,
  skill,
  onOpenExample,
  children,
}: IdeaTabProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { isTwoPane } = useScreenMetrics();
  const { scrollRef, scrollViewProps, hasMoreBelow, scrollOnePage } =
    useScrollPaging();
  const { widget } = content;
  const hasWidgetPane = isTwoPane && widget !== undefined;
  const sectionCards = <SectionCards content={content} />;

  return (
    <>
      <ScrollPanes
        secondaryScrollRef={scrollRef}
        secondaryScrollProps={scrollViewProps}
        primary={
          <>
            {children}
            <Introduction content={content} />
            {widget && <FigureCard content={content} />}
            {hasWidgetPane && sectionCards}
          </>
        }
        secondary={
          <>
            {widget ? (
              <LessonWidget config={widget} skill={skill} />
            ) : (
              <FigureCard content={content} />
            )}
            {!hasWidgetPane && sectionCards}
          </>
        }
      />
      <ScreenFooter>
        {hasMoreBelow && !isTwoPane ? (
          <Button
            icon={ArrowDownIcon}
            label={t('idea.keepReading')}
            onPress={scrollOnePage}
          />
        ) : (
          <Button label={t('idea.seeExample')} onPress={onOpenExample} />
        )}
      </ScreenFooter>
    </>
  );
}
