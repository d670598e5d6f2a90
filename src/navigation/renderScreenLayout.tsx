import type { ReactElement, ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { DoubleTapOverlay } from '../components/common/DoubleTapOverlay';

interface ScreenLayoutProps {
  children: ReactNode;
}

function FocusChangeOverlay(): ReactElement {
  return <DoubleTapOverlay key={String(useIsFocused())} />;
}

/** Wraps every screen, so that a double tap that navigates does not also act on the next screen. */
export function renderScreenLayout({
  children,
}: ScreenLayoutProps): ReactElement {
  return (
    <>
      {children}
      <FocusChangeOverlay />
    </>
  );
}
