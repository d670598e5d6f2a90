import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BadgesScreen } from '../components/badges/BadgesScreen';
import { HomeScreen } from '../components/home/HomeScreen';
import { LessonScreen } from '../components/lessons/LessonScreen';
import { LessonLibraryScreen } from '../components/lessons/library/LessonLibraryScreen';
import { LessonSearchScreen } from '../components/lessons/library/LessonSearchScreen';
import { SkillLessonsScreen } from '../components/lessons/library/SkillLessonsScreen';
import { MockTestIntroScreen } from '../components/mockTest/MockTestIntroScreen';
import { MockTestRunnerScreen } from '../components/mockTest/MockTestRunnerScreen';
import { MockTestHistoryScreen } from '../components/mockTestHistory/MockTestHistoryScreen';
import { MockTestQuestionScreen } from '../components/mockTestResult/MockTestQuestionScreen';
import { MockTestResultScreen } from '../components/mockTestResult/MockTestResultScreen';
import { MockTestRetryScreen } from '../components/mockTestResult/MockTestRetryScreen';
import { OnboardingScreen } from '../components/onboarding/OnboardingScreen';
import { ConceptPracticeScreen } from '../components/practice/ConceptPracticeScreen';
import { DeckPracticeScreen } from '../components/practice/DeckPracticeScreen';
import { MissionScreen } from '../components/practice/MissionScreen';
import { MissionSummaryScreen } from '../components/practice/MissionSummaryScreen';
import { ProblemSetScreen } from '../components/practice/ProblemSetScreen';
import { ProgressScreen } from '../components/progress/ProgressScreen';
import { ReviewScreen } from '../components/review/ReviewScreen';
import { AboutScreen } from '../components/settings/AboutScreen';
import { LicensesScreen } from '../components/settings/LicensesScreen';
import { SettingsScreen } from '../components/settings/SettingsScreen';
import { TrackPickerScreen } from '../components/tracks/TrackPickerScreen';
import { colors } from '../config/theme';
import { useReminderReconciliation } from '../hooks/useReminderReconciliation';
import { useAppSelector } from '../hooks/useStore';
import { useTodayRefresh } from '../hooks/useTodayRefresh';
import { selectSettings } from '../store/settingsSelectors';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const isMotionReduced = useReducedMotion();
  useReminderReconciliation();
  useTodayRefresh();

  return (
    <NavigationContainer>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Mission" component={MissionScreen} />
            <Stack.Screen
              name="MissionSummary"
              component={MissionSummaryScreen}
            />
            <Stack.Screen name="DeckPractice" component={DeckPracticeScreen} />
            <Stack.Screen
              name="ConceptPractice"
              component={ConceptPracticeScreen}
            />
            <Stack.Screen name="ProblemSet" component={ProblemSetScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen
              name="LessonLibrary"
              component={LessonLibraryScreen}
            />
            <Stack.Screen name="LessonSearch" component={LessonSearchScreen} />
            <Stack.Screen name="SkillLessons" component={SkillLessonsScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen
              name="MockTestIntro"
              component={MockTestIntroScreen}
            />
            <Stack.Screen
              name="MockTestRunner"
              component={MockTestRunnerScreen}
            />
            <Stack.Screen
              name="MockTestResult"
              component={MockTestResultScreen}
            />
            <Stack.Screen
              name="MockTestQuestion"
              component={MockTestQuestionScreen}
            />
            <Stack.Screen
              name="MockTestRetry"
              component={MockTestRetryScreen}
            />
            <Stack.Screen
              name="MockTestHistory"
              component={MockTestHistoryScreen}
            />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Badges" component={BadgesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {/* The key closes the picker when onboarding ends. */}
        <Stack.Screen
          name="TrackPicker"
          component={TrackPickerScreen}
          navigationKey={String(isOnboarded)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
