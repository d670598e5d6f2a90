import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { Button } from '../common/Button';
import { SaveErrorNotice } from '../common/Notice';

interface SaveErrorRowProps {
  /** Draws a light button, for a gradient background. */
  isInverse?: boolean;
  onRetry(): void;
}

export function SaveErrorRow({
  isInverse = false,
  onRetry,
}: SaveErrorRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <SaveErrorNotice />
      </View>
      <Button
        variant={isInverse ? 'inverse' : 'plain'}
        size="small"
        label={t('retry')}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  notice: { flex: 1 },
});
