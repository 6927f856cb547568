import {type ReactElement, type ReactNode, type RefObject, useRef} from 'react';
import {type LayoutChangeEvent, type ScrollView, View} from 'react-native';

interface Props {
  /** The ScrollView of which this is a direct child. */
  scrollRef: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** Scrolls into view once, after its first layout. */
export function ScrollTarget({scrollRef, children}: Props): ReactElement {
  const hasScrolledRef = useRef(false);

  function scrollIntoView({nativeEvent}: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollRef.current?.scrollTo({y: nativeEvent.layout.y, animated: false});
    }
  }

  return <View onLayout={scrollIntoView}>{children}</View>;
}
