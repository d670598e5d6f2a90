import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import HourglassIcon from 'lucide-react-native/icons/hourglass';
import { colors, tones } from '../../config/theme';
import { calculateMaxScore } from '../../domain/mockTest/scoring';
import { useMockTestStart } from '../../hooks/useMockTestStart';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useAppSelector } from '../../hooks/useStore';
import { formatDuration } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { selectActiveTrack } from '../../store/settingsSelectors';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Grid } from '../common/Grid';
import { HeroScreen } from '../common/HeroScreen';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRowCard } from '../common/ListRow';
import { SaveErrorNotice } from '../common/Notice';
import { ScreenFooter } from '../common/ScreenFooter';
import { HeaderBar, MAX_HEADER_FONT_SCALE } from '../common/ScreenHeader';
import { StatsCard } from '../common/StatsCard';
import { Typography } from '../common/Typography';
import { DiscardDialog } from './DiscardDialog';
import { IntroHero } from './IntroHero';
import { PastScores } from './PastScores';
import { RulesCard } from './RulesCard';

export function MockTestIntroScreen({
  navigation,
}: ScreenProps<'MockTestIntro'>): ReactElement {
  const { t } = useTranslation(['mockTest', 'common']);
  const { isTwoPane, gap } = useScreenMetrics();
  const track = useAppSelector(selectActiveTrack);
  const { unfinishedAttempts, startTest, resumeTest, hasSaveFailed } =
    useMockTestStart(track);
  const trackAttempt = unfinishedAttempts.find(
    ({ trackId }) => trackId === track.id,
  );
  const [isDialogVisible, setDialogVisible] = useState(false);

  const header = (
    <HeaderBar>
      <IconButton
        variant="inverse"
        label={t('common:back')}
        icon={ArrowLeftIcon}
        onPress={navigation.goBack}
      />
      <Typography
        variant="heading"
        role="heading"
        color={colors.textInverse}
        maxFontScale={MAX_HEADER_FONT_SCALE}
      >
        {t('intro.title')}
      </Typography>
    </HeaderBar>
  );
  const footer = (
    <ScreenFooter>
      {hasSaveFailed && <SaveErrorNotice />}
      {trackAttempt === undefined ? (
        <Button label={t('intro.start')} onPress={startTest} />
      ) : (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('intro.startNew')}
            onPress={() => setDialogVisible(true)}
          />
          <Button
            label={t('resume')}
            onPress={() => resumeTest(trackAttempt.id)}
          />
        </ButtonRow>
      )}
    </ScreenFooter>
  );

  return (
    <HeroScreen
      competitionId={track.competitionId}
      header={header}
      hero={<IntroHero track={track} />}
      footer={footer}
    >
      <Grid columnCount={isTwoPane ? 2 : 1}>
        <View style={{ gap }}>
          <StatsCard
            statistics={[
              {
                value: String(track.mockQuestionCount),
                label: t('intro.questions'),
              },
              { value: String(track.mockMinutes), label: t('intro.minutes') },
              {
                value: String(calculateMaxScore(track)),
                label: t('intro.points'),
              },
            ]}
          />
          {unfinishedAttempts.map(mockAttempt => (
            <ListRowCard
              key={mockAttempt.id}
              tone="notice"
              title={t('intro.unfinished.title')}
              subtitle={t('intro.unfinished.subtitle', {
                position: mockAttempt.currentQuestionIndex + 1,
                total: mockAttempt.problemIds.length,
                time: formatDuration(mockAttempt.remainingSeconds),
              })}
              leading={<IconTile icon={HourglassIcon} tone={tones.warning} />}
              onPress={() => resumeTest(mockAttempt.id)}
            />
          ))}
          <PastScores
            trackId={track.id}
            hasUnfinishedTest={unfinishedAttempts.length > 0}
          />
        </View>
        <RulesCard track={track} />
      </Grid>
      {trackAttempt !== undefined && (
        <DiscardDialog
          visible={isDialogVisible}
          answers={trackAttempt.answers}
          remainingSeconds={trackAttempt.remainingSeconds}
          confirmLabel={t('discardDialog.confirmAndStart')}
          onConfirm={() => {
            setDialogVisible(false);
            startTest();
          }}
          onCancel={() => setDialogVisible(false)}
        />
      )}
    </HeroScreen>
  );
}
