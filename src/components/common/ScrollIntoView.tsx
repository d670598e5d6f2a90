import {
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useScreenMetrics } from '../../hooks/useScreenMetrics';
import { EnterTransition } from './EnterTransition';

interface ScrollIntoViewProps {
  /** The scroll view of which this component is a direct child. */
  scrollRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

function ScrollOnMount({
  scrollRef,
  children,
}: ScrollIntoViewProps): ReactElement {
  const { gap } = useScreenMetrics();
  const isMotionReduced = useReducedMotion();
  const [initialOffsetY, setInitialOffsetY] = useState<number | null>(null);

  useEffect(() => {
    if (initialOffsetY !== null) {
      scrollRef.current?.scrollTo({
        y: initialOffsetY,
        animated: !isMotionReduced,
      });
    }
  }, [initialOffsetY, isMotionReduced, scrollRef]);

  return (
    <View
      onLayout={event =>
        setInitialOffsetY(initialOffsetY ?? event.nativeEvent.layout.y)
      }
    >
      <EnterTransition style={{ gap }}>{children}</EnterTransition>
    </View>
  );
}

/** A group of cards that slides in and scrolls to the top of its scroll view, on mount and when the pane layout changes. */
export function ScrollIntoView(props: ScrollIntoViewProps): ReactElement {
  const { isTwoPane } = useScreenMetrics();
  return <ScrollOnMount key={String(isTwoPane)} {...props} />;
}
