import { useEffect, useRef, useState } from 'react';

/** The active line rests this far down the list, so the lines before it stay in view. */
const VIEW_POSITION = 0.3;

/**
 * Keeps the line at `activeIndex` in view until the user scrolls away. `listProps` go to the
 * FlashList, and `resumeFollowing` returns to that line.
 */
export function useTranscriptScroll(activeIndex) {
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!isLoaded || !isFollowing || activeIndex < 0) return;
    listRef.current.scrollToIndex({
      index: activeIndex,
      viewPosition: VIEW_POSITION,
      animated: true,
    });
  }, [isLoaded, isFollowing, activeIndex]);

  return {
    isFollowing,
    resumeFollowing: () => setIsFollowing(true),
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag: () => setIsFollowing(false),
    },
  };
}
