import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import { getSpokenText } from '../../domain/richText/spokenText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { RichTextSource } from '../../types/content';
import { EnterTransition } from '../common/EnterTransition';
import { QuinCallout } from '../common/QuinCallout';
import { Typography } from '../common/Typography';
import { RichText } from '../richText/RichText';

interface HintPanelProps {
  hint: RichTextSource;
}

export function HintPanel({ hint }: HintPanelProps): ReactElement {
  const { t } = useTranslation('practice');
  useAnnouncement(getSpokenText(hint));
  return (
    <EnterTransition>
      <QuinCallout>
        <Typography variant="bodyBold" color={colors.incorrectText}>
          {t('hint')}
        </Typography>
        <RichText source={hint} />
      </QuinCallout>
    </EnterTransition>
  );
}
