import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';

/** How far beyond the viewport rows are rendered once the user scrolls, in points. */
const DRAW_DISTANCE = 400;
/** Anchoring would leave a new first row hidden above the viewport. */
const CONTENT_POSITION = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** Identifies the search or filter. A new value scrolls to the top. */
  queryKey?: string;
}

function getItemKey({ id }: { id: string }): string {
  return id;
}

/** Until the user scrolls, it renders only the visible rows, so that it opens and filters quickly. */
export function VirtualList<Item extends { id: string }>({
  queryKey = '',
  ...props
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => {
    const list = listRef.current!;
    if (list.getAbsoluteLastScrollOffset() > 0) list.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);
  return (
    <FlashList
      ref={listRef}
      keyExtractor={getItemKey}
      drawDistance={isScrolled ? DRAW_DISTANCE : 0}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      maintainVisibleContentPosition={CONTENT_POSITION}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
