import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { colors } from '../../../config/theme';
import { getSpokenText } from '../../../domain/richText/spokenText';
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

  useEffect(() => {
    if (isMet) {
      AccessibilityInfo.announceForAccessibility(
        `${t('solved')} ${getSpokenText(challenge.success)}`,
      );
    }
  }, [challenge.success, isMet, t]);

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
