import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** A layout event can arrive after the list has shrunk, and FlashList throws for an index that it no longer has. */
export function ListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number; ref: Ref<View> }): ReactElement {
  const list = useFlashListContext();

  function forwardLayout(event: LayoutChangeEvent): void {
    if (list?.getRef()?.getLayout(index) !== undefined) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={forwardLayout} />;
}
