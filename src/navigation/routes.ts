import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { CompetitionId, Skill } from '../types/content';
import type { LocalDate } from '../types/records';

export type LessonScope = 'track' | 'all';

export type RootStackParamList = {
  Onboarding: undefined;
  TrackPicker: undefined;
  Home: undefined;

  /** Today's mission, or more of the deck once it is done. */
  Mission: undefined;
  MissionSummary: {
    competitionId: CompetitionId;
    date: LocalDate;
    earnedBadgeIds: string[];
  };
  /** Serves the active track's deck until the student leaves. */
  DeckPractice: undefined;
  ConceptPractice: { conceptId: string };
  /** Serves the listed problems in order. */
  ProblemSet: { problemIds: string[]; mode: 'practice' | 'review' };
  Review: undefined;

  LessonLibrary: undefined;
  LessonSearch: undefined;
  SkillLessons: { skill: Skill; scope: LessonScope };
  /** With `problemId`, the lesson leads with "In your problem". */
  Lesson: { conceptId: string; problemId?: string };

  MockTestIntro: undefined;
  MockTestRunner: { mockAttemptId: string };
  MockTestResult: { mockAttemptId: string };
  MockTestQuestion: {
    mockAttemptId: string;
    questionIndex: number;
    /** The questions that Previous and Next move through. Defaults to all. */
    questionIndexes?: number[];
    /** True while the result's "Show answers" switch is on. */
    showsAllKeys?: boolean;
  };
  /** Serves the test's remaining misses, or only `questionIndex`. */
  MockTestRetry: { mockAttemptId: string; questionIndex?: number };
  MockTestHistory: undefined;

  Progress: undefined;
  Badges: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;
