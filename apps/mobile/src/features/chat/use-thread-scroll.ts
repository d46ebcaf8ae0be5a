import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { ThreadItem } from './build-thread-items';

/** How much of the question stays visible above a long answer, in points. */
const QUESTION_CLEARANCE = 72;

interface ThreadScroll {
  listRef: RefObject<FlashListRef<ThreadItem> | null>;
  /** True while the user reads earlier messages. */
  isLatestHidden: boolean;
  scrollToLatest(): void;
  handleScroll(): void;
  /** Restores the position after a change of layout, unless the user has scrolled away. */
  followLatest(): void;
}

/** Keeps the latest message in view, and the start of an answer that is taller than the list. */
export function useThreadScroll(items: readonly ThreadItem[]): ThreadScroll {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isFollowingRef = useRef(true);
  const [isLatestHidden, setIsLatestHidden] = useState(false);

  const scrollToLatest = useCallback(() => {
    isFollowingRef.current = true;
    // The list measures new content after this render.
    requestAnimationFrame(() => {
      const data = listRef.current?.props.data ?? [];
      const index = data.length - 1;
      const position =
        data[index]?.kind === 'question' ? { viewPosition: 1 } : { viewOffset: -QUESTION_CLEARANCE };
      void listRef.current?.scrollToIndex({ index, animated: false, ...position });
    });
  }, []);

  const followLatest = useCallback(() => {
    if (isFollowingRef.current) scrollToLatest();
  }, [scrollToLatest]);

  function handleScroll(): void {
    const list = listRef.current;
    const latestLayout = list?.getLayout(items.length - 1);
    if (!list || !latestLayout) return;
    const latestTop = latestLayout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    const isBelowViewport = latestTop > list.getWindowSize().height;
    isFollowingRef.current = latestTop >= 0 && !isBelowViewport;
    setIsLatestHidden(isBelowViewport);
  }

  const latestItem = items.at(-1);
  const latestText = latestItem?.kind === 'stream' ? latestItem.text : undefined;
  useEffect(() => followLatest(), [followLatest, latestItem?.key, latestText]);

  // Sending or retrying a question returns to the end from anywhere in the thread.
  const latestQuestionTime = items.findLast((item) => item.kind === 'question')?.message.createdAt;
  useEffect(() => scrollToLatest(), [scrollToLatest, latestQuestionTime]);

  return { listRef, isLatestHidden, scrollToLatest, handleScroll, followLatest };
}
