import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import type { LessonContent } from '../../domain/lessons';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useScrollPaging } from '../../hooks/useScrollPaging';
import type { Skill } from '../../types/content';
import { Button } from '../common/Button';
import { ScreenFooter } from '../common/ScreenFooter';
import { ScreenScrollView } from '../common/ScreenScrollView';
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

/** The introduction, figure, widget and sections. A second pane holds the widget, or else the figure. */
export function IdeaTab({
  content,
  skill,
  onOpenExample,
  children,
}: IdeaTabProps): ReactElement {
  const { t } = useTranslation('lessons');
  const { isTwoPane } = useScreenMetrics();
  const { scrollViewProps, hasMoreBelow, scrollOnePage } = useScrollPaging();
  const figureCard = <FigureCard content={content} />;
  const opening = (
    <>
      {children}
      <Introduction content={content} />
      {content.widget && figureCard}
    </>
  );
  const illustration = content.widget ? (
    <LessonWidget config={content.widget} skill={skill} />
  ) : (
    figureCard
  );

  return (
    <>
      {isTwoPane ? (
        <ScrollPanes
          primary={
            <>
              {opening}
              <SectionCards content={content} />
            </>
          }
          secondary={illustration}
        />
      ) : (
        <ScreenScrollView {...scrollViewProps}>
          {opening}
          {illustration}
          <SectionCards content={content} />
        </ScreenScrollView>
      )}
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
