import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../config/theme';
import type { RichTextSource } from '../../types/content';
import { QuinCallout } from '../common/QuinCallout';
import { Typography } from '../common/Typography';
import { RichText } from '../richText/RichText';

interface HintPanelProps {
  hint: RichTextSource;
}

export function HintPanel({ hint }: HintPanelProps): ReactElement {
  const { t } = useTranslation('practice');
  return (
    <QuinCallout>
      <Typography variant="bodyBold" color={colors.incorrectText}>
        {t('hint')}
      </Typography>
      <RichText source={hint} />
    </QuinCallout>
  );
}
