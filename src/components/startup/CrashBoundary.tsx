import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { MessageScreen } from '../common/MessageScreen';

interface CrashScreenProps {
  onRestart(): void;
}

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  const { t } = useTranslation('recovery');
  return (
    <MessageScreen title={t('crash.title')} message={t('crash.message')}>
      <Button label={t('crash.restart')} onPress={onRestart} />
    </MessageScreen>
  );
}

/** Shows the crash screen after a rendering error. Restarting remounts `children`. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (this.state.hasCrashed) {
      return (
        <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
      );
    }
    return this.props.children;
  }
}
