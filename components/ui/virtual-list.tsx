import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type Ref } from 'react';

const DRAW_DISTANCE = 250;

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'drawDistance' | 'onLoad'> & {
  ref?: Ref<FlashListRef<Item>>;
};

/** A `FlashList` that shows its visible rows before it renders the rows around them. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const [drawDistance, setDrawDistance] = useState(0);
  const extendDrawDistance = useCallback(() => setDrawDistance(DRAW_DISTANCE), []);

  return <FlashList {...props} drawDistance={drawDistance} onLoad={extendDrawDistance} />;
}
