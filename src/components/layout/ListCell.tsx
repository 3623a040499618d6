import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A layout event can arrive after the list has shrunk, and FlashList throws for an index that it
 * no longer has. This cell passes the event to its current listener, and to none once unmounted.
 */
export function ListCell({
  ref,
  style,
  children,
  onLayout,
}: ViewProps & { ref: Ref<View> }): ReactElement {
  const listenerRef = useRef(onLayout);
  useLayoutEffect(() => {
    listenerRef.current = onLayout;
    return () => {
      listenerRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={event => listenerRef.current?.(event)}>
      {children}
    </View>
  );
}
