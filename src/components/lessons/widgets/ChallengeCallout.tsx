import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../../config/theme';
import type { ChallengeText } from '../../../domain/widgets/widgetModel';
import { QuinCallout } from '../../common/QuinCallout';
import { Typography } from '../../common/Typography';
import { RichText } from '../../richText/RichText';

interface ChallengeCalloutProps {
  challenge: ChallengeText;
  isMet: boolean;
}

export function ChallengeCallout({
  challenge,
  isMet,
}: ChallengeCalloutProps): ReactNode {
  const { t } = useTranslation('widgets');
  return (
    <QuinCallout
      pose={isMet ? 'celebrating' : 'teaching'}
      tone={isMet ? 'correct' : 'notice'}
    >
      <Typography
        variant="bodyBold"
        color={isMet ? colors.correctText : colors.incorrectText}
      >
        {t(isMet ? 'solved' : 'challenge')}
      </Typography>
      <RichText
        variant="body"
        source={isMet ? challenge.success : challenge.prompt}
      />
    </QuinCallout>
  );
}
