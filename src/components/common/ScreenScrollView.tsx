import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { useScrollContentStyle } from './contentFrame';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a `Screen`: a centered column of evenly spaced cards. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const { gap } = useScreenMetrics();
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[contentStyle, { gap }, contentContainerStyle]}
    />
  );
}
