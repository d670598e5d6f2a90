import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import VibrateIcon from 'lucide-react-native/icons/vibrate';
import { getCompetition } from '../../catalog/tracks';
import { tones } from '../../config/theme';
import { usePendingValue } from '../../hooks/usePendingValue';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectActiveTrack,
  selectSettings,
} from '../../store/settingsSelectors';
import { updateSettings } from '../../store/settingsThunks';
import { Artwork } from '../common/Artwork';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SaveErrorNotice } from '../common/Notice';
import { Divider } from '../common/RowList';
import { SwitchRow } from '../common/SwitchRow';

export function PracticeSettingsCard(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useRootNavigation();
  const { competitionId, label } = useAppSelector(selectActiveTrack);
  const settings = useAppSelector(selectSettings);
  const { save, hasSaveFailed } = useSave();
  const [isHapticsOn, setHapticsOn] = usePendingValue(
    settings.hapticsOn,
    hapticsOn => save(updateSettings({ hapticsOn })),
  );

  return (
    <Card>
      <ListRow
        title={t('track')}
        subtitle={t('trackName', {
          competition: getCompetition(competitionId).name,
          track: label,
        })}
        leading={<Artwork name={`emblem-${competitionId}`} size={44} />}
        onPress={() => navigation.navigate('TrackPicker')}
      />
      <Divider />
      <SwitchRow
        title={t('haptics.title')}
        subtitle={t('haptics.subtitle')}
        leading={<IconTile icon={VibrateIcon} tone={tones.correct} />}
        isOn={isHapticsOn}
        onChange={setHapticsOn}
      />
      {hasSaveFailed && <SaveErrorNotice />}
    </Card>
  );
}
