import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { ScreenScrollView } from './ScreenScrollView';

interface MessageScreenProps {
  title: string;
  message: string;
  header?: ReactNode;
  /** The footer's buttons. */
  children: ReactNode;
}

/** A whole screen that reports a failure and offers a way on. */
export function MessageScreen({
  title,
  message,
  header,
  children,
}: MessageScreenProps): ReactElement {
  return (
    <Screen
      isNarrow
      header={header}
      footer={<ScreenFooter>{children}</ScreenFooter>}
    >
      <ScreenScrollView>
        <EmptyState pose="thinking" title={title} message={message} />
      </ScreenScrollView>
    </Screen>
  );
}
