import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DeleteIcon from 'lucide-react-native/icons/delete';
import { colors, radii, spacing } from '../../config/theme';
import { applyKeypadKey, BACKSPACE_KEY } from '../../domain/numericEntry';
import { useHaptics } from '../../hooks/useHaptics';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { PressableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Typography } from '../common/Typography';
import { TypesetNumber } from './TypesetNumber';

const KEY_HEIGHT = 50;

const KEY_ROWS = [
  ['7', '8', '9', BACKSPACE_KEY],
  ['4', '5', '6', '/'],
  ['1', '2', '3', '-'],
  ['0', '.', ' '],
];

/** One row fewer leaves more of the problem in view on a short screen. */
const SHORT_SCREEN_KEY_ROWS = [
  ['1', '2', '3', '4', '5'],
  ['6', '7', '8', '9', '0'],
  ['-', '.', '/', ' ', BACKSPACE_KEY],
];
const SHORT_SCREEN_MAX_HEIGHT = 760;

type SymbolKeyName = 'point' | 'slash' | 'minus' | 'mixedNumber' | 'backspace';

const SYMBOL_KEY_NAMES = new Map<string, SymbolKeyName>([
  ['.', 'point'],
  ['/', 'slash'],
  ['-', 'minus'],
  [' ', 'mixedNumber'],
  [BACKSPACE_KEY, 'backspace'],
]);

interface KeyFaceProps {
  keyValue: string;
}

interface KeypadProps {
  entry: string;
  onChange(entry: string): void;
}

function KeyFace({ keyValue }: KeyFaceProps): ReactElement {
  if (keyValue === BACKSPACE_KEY) {
    return <Icon glyph={DeleteIcon} size={24} color={colors.primary} />;
  }
  if (keyValue === ' ') {
    return (
      <TypesetNumber
        entry="1 1/2"
        variant="choice"
        fractionVariant="overline"
        color={colors.primary}
      />
    );
  }
  return (
    <Typography
      variant="heading"
      color={SYMBOL_KEY_NAMES.has(keyValue) ? colors.primary : colors.text}
      maxFontScale={1.3}
    >
      {keyValue === '-' ? '−' : keyValue}
    </Typography>
  );
}

export function Keypad({ entry, onChange }: KeypadProps): ReactElement {
  const { t } = useTranslation('practice');
  const haptics = useHaptics();
  const { windowHeight, layoutScale } = useScreenMetrics();
  const isShortScreen = windowHeight <= SHORT_SCREEN_MAX_HEIGHT;
  const keyRows = isShortScreen ? SHORT_SCREEN_KEY_ROWS : KEY_ROWS;
  const keyHeight = KEY_HEIGHT * layoutScale;
  const columnCount = keyRows[0].length;

  const renderKey = (keyValue: string): ReactElement => {
    const symbolName = SYMBOL_KEY_NAMES.get(keyValue);
    return (
      <View
        key={keyValue}
        style={[
          styles.cell,
          keyValue === '0' && styles.growingCell,
          { width: `${100 / columnCount}%` },
        ]}
      >
        <PressableCard
          label={
            symbolName === undefined ? keyValue : t(`keypad.${symbolName}`)
          }
          onPress={() => {
            haptics.playSelection();
            onChange(applyKeypadKey(entry, keyValue));
          }}
          style={[
            styles.key,
            symbolName !== undefined && styles.symbolKey,
            { height: keyHeight },
          ]}
        >
          <KeyFace keyValue={keyValue} />
        </PressableCard>
      </View>
    );
  };

  return (
    <View style={styles.keypad}>
      {keyRows.map(keyRow => (
        <View key={keyRow.join()} style={styles.row}>
          {keyRow.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { margin: -spacing.xs },
  row: { flexDirection: 'row' },
  cell: { padding: spacing.xs },
  growingCell: { flexGrow: 1 },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    borderRadius: radii.button,
  },
  symbolKey: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.borderStrong,
  },
});
