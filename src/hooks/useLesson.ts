import { useState } from 'react';
import {
  advanceExampleProgress,
  getNextExampleAction,
  INITIAL_EXAMPLE_PROGRESS,
  type ExampleProgress,
} from '../domain/exampleProgress';
import {
  chooseGradeBand,
  getLessonContent,
  type LessonContent,
} from '../domain/lessons';
import { completeLesson } from '../store/practiceThunks';
import { selectActiveTrack } from '../store/settingsSelectors';
import type { Concept, GradeBand } from '../types/content';
import { useHaptics } from './useHaptics';
import { useSave } from './useSave';
import { useAppSelector } from './useStore';

export const LESSON_TABS = ['idea', 'example', 'practice'] as const;
type LessonTab = (typeof LESSON_TABS)[number];

export interface Lesson {
  tab: LessonTab;
  gradeBand: GradeBand;
  content: LessonContent;
  progress: ExampleProgress;
  /** True once the student has finished the examples on this screen. */
  isJustFinished: boolean;
  hasSaveFailed: boolean;
  selectTab(tab: LessonTab): void;
  selectGradeBand(gradeBand: GradeBand): void;
  selectOption(optionIndex: number): void;
  advanceExample(): Promise<void>;
}

export function useLesson(concept: Concept): Lesson {
  const haptics = useHaptics();
  const activeTrack = useAppSelector(selectActiveTrack);
  const { save, hasSaveFailed } = useSave();
  const [tab, selectTab] = useState<LessonTab>('idea');
  const [gradeBand, setGradeBand] = useState(
    chooseGradeBand(concept, activeTrack),
  );
  const [progress, setProgress] = useState(INITIAL_EXAMPLE_PROGRESS);
  const [isJustFinished, setJustFinished] = useState(false);
  const content = getLessonContent(concept, gradeBand);

  return {
    tab,
    gradeBand,
    content,
    progress,
    isJustFinished,
    hasSaveFailed,
    selectTab,
    selectGradeBand(nextGradeBand) {
      if (nextGradeBand !== gradeBand) {
        setGradeBand(nextGradeBand);
        setProgress(INITIAL_EXAMPLE_PROGRESS);
      }
    },
    selectOption: optionIndex => setProgress({ ...progress, optionIndex }),
    async advanceExample() {
      if (getNextExampleAction(content.examples, progress) !== 'finishLesson') {
        setProgress(advanceExampleProgress(content.examples, progress));
        return;
      }
      const { saved } = await save(completeLesson(concept.id));
      if (saved) {
        haptics.playSuccess();
        setJustFinished(true);
        setProgress(INITIAL_EXAMPLE_PROGRESS);
        selectTab('practice');
      }
    },
  };
}
