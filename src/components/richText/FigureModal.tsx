import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from '../../config/theme';
import type { Figure } from '../../types/content';
import { Screen } from '../common/Screen';
import { FigureViewer } from './FigureViewer';

const ALL_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape-left',
  'landscape-right',
];

interface FigureModalProps {
  figure: Figure;
  isVisible: boolean;
  onClose(): void;
}

export function FigureModal({
  figure,
  isVisible,
  onClose,
}: FigureModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      backdropColor={colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ALL_ORIENTATIONS}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window with its own insets. */}
      <SafeAreaProvider>
        <Screen>
          <FigureViewer figure={figure} onClose={onClose} />
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
