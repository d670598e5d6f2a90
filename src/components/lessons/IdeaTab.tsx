import type { ReactElement, ReactNode } from 'react';
import type { LessonContent } from '../../domain/lessons';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import type { Skill } from '../../types/content';
import { ScrollPanes } from '../common/ScrollPanes';
import { FigureCard, Introduction, SectionCards } from './IdeaCards';
import { LessonWidget } from './widgets/LessonWidget';

interface IdeaTabProps {
  content: LessonContent;
  skill: Skill;
  /** Shown above the introduction. */
  children: ReactNode;
}

/** The introduction, figure, widget and sections. A second pane holds the widget, or else the figure. */
export function IdeaTab({
  content,
  skill,
  children,
}: IdeaTabProps): ReactElement {
  const { isTwoPane } = useScreenMetrics();
  const figureCard = <FigureCard content={content} />;
  const sectionCards = <SectionCards content={content} />;
  return (
    <ScrollPanes
      primary={
        <>
          {children}
          <Introduction content={content} />
          {content.widget && figureCard}
          {isTwoPane && sectionCards}
        </>
      }
      secondary={
        <>
          {content.widget ? (
            <LessonWidget config={content.widget} skill={skill} />
          ) : (
            figureCard
          )}
          {!isTwoPane && sectionCards}
        </>
      }
    />
  );
}
