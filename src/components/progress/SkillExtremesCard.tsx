import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { tones, type ColorPair } from '../../config/theme';
import type { SkillAccuracy } from '../../domain/skillExtremes';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFocusedSelector } from '../../hooks/useStore';
import { formatAccuracy } from '../../i18n/formatters';
import { selectSkillExtremes } from '../../store/progressSelectors';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { QuinCallout } from '../common/QuinCallout';
import { RowList } from '../common/RowList';
import { SkillTile } from '../common/SkillTile';
import { Typography } from '../common/Typography';

interface SkillRowProps extends SkillAccuracy {
  overline: string;
  tone: ColorPair;
}

function SkillRow({
  skill,
  accuracy,
  overline,
  tone,
}: SkillRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const percent = formatAccuracy(accuracy);
  return (
    <ListRow
      overline={overline}
      title={t(`skills.${skill}`)}
      leading={<SkillTile skill={skill} />}
      trailing={<Pill label={percent} tone={tone} />}
      statusLabel={percent}
      onPress={() =>
        navigation.navigate('SkillLessons', { skill, scope: 'all' })
      }
    />
  );
}

/** The strongest and the weakest skill. Each opens its lessons. */
export function SkillExtremesCard(): ReactElement {
  const { t } = useTranslation('progress');
  const { strongest, weakest } = useFocusedSelector(selectSkillExtremes);
  if (!strongest && !weakest) {
    return (
      <QuinCallout>
        <Typography>{t('extremes.empty')}</Typography>
      </QuinCallout>
    );
  }
  return (
    <Card>
      <Typography variant="heading" role="heading">
        {t('extremes.title')}
      </Typography>
      <RowList>
        {strongest && (
          <SkillRow
            {...strongest}
            overline={t('extremes.strongest')}
            tone={tones.correct}
          />
        )}
        {weakest && (
          <SkillRow
            {...weakest}
            overline={t('extremes.weakest')}
            tone={tones.warning}
          />
        )}
      </RowList>
    </Card>
  );
}
