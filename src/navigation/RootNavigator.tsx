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
import { renderScreenLayout } from './renderScreenLayout';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Metro inlines each import at its use, so `getComponent` evaluates a screen's modules when it first opens. */
export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(state => selectSettings(state).onboarded);
  const isMotionReduced = useReducedMotion();
  useReminderReconciliation();
  useTodayRefresh();

  return (
    <NavigationContainer>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          // From iOS 26, a drag that misses a widget's handle would otherwise go back.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" getComponent={() => HomeScreen} />
            <Stack.Screen name="Mission" getComponent={() => MissionScreen} />
            <Stack.Screen
              name="MissionSummary"
              getComponent={() => MissionSummaryScreen}
            />
            <Stack.Screen
              name="DeckPractice"
              getComponent={() => DeckPracticeScreen}
            />
            <Stack.Screen
              name="ConceptPractice"
              getComponent={() => ConceptPracticeScreen}
            />
            <Stack.Screen
              name="ProblemSet"
              getComponent={() => ProblemSetScreen}
            />
            <Stack.Screen name="Review" getComponent={() => ReviewScreen} />
            <Stack.Screen
              name="LessonLibrary"
              getComponent={() => LessonLibraryScreen}
            />
            <Stack.Screen
              name="LessonSearch"
              getComponent={() => LessonSearchScreen}
            />
            <Stack.Screen
              name="SkillLessons"
              getComponent={() => SkillLessonsScreen}
            />
            <Stack.Screen name="Lesson" getComponent={() => LessonScreen} />
            <Stack.Screen
              name="MockTestIntro"
              getComponent={() => MockTestIntroScreen}
            />
            <Stack.Screen
              name="MockTestRunner"
              getComponent={() => MockTestRunnerScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen
              name="MockTestResult"
              getComponent={() => MockTestResultScreen}
            />
            <Stack.Screen
              name="MockTestQuestion"
              getComponent={() => MockTestQuestionScreen}
            />
            <Stack.Screen
              name="MockTestRetry"
              getComponent={() => MockTestRetryScreen}
            />
            <Stack.Screen
              name="MockTestHistory"
              getComponent={() => MockTestHistoryScreen}
            />
            <Stack.Screen name="Progress" getComponent={() => ProgressScreen} />
            <Stack.Screen name="Badges" getComponent={() => BadgesScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
            <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
          />
        )}
        {/* The key closes the picker when onboarding ends. */}
        <Stack.Screen
          name="TrackPicker"
          getComponent={() => TrackPickerScreen}
          navigationKey={String(isOnboarded)}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
