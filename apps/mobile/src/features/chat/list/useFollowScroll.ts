import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** Distances from the end of the list, in points. */
const END_TOLERANCE = 8;
const FOLLOW_DISTANCE = 120;
const JUMP_BUTTON_DISTANCE = 300;

interface FollowScroll {
  isFarFromEnd: boolean;
  /** Scrolls to the end and follows it from then on. */
  scrollToEnd: () => void;
  /** For each change of the content's or the list's size. */
  handleResize: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * Keeps the end of the list in view until the user scrolls up. FlashList's own autoscroll reacts
 * to `data`, which a growing reply does not change, and pulls back a short scroll.
 */
export function useFollowScroll<T>(
  listRef: RefObject<FlashListRef<T> | null>,
  { startsAtEnd, canFollow }: { startsAtEnd: boolean; canFollow: boolean }
): FollowScroll {
  const isFollowing = useRef(startsAtEnd);
  const previous = useRef({ offset: 0, maxOffset: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const handleResize = useCallback(() => {
    if (isFollowing.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  const scrollToEnd = useCallback(() => {
    isFollowing.current = true;
    setIsFarFromEnd(false);
    handleResize();
  }, [handleResize]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const distance = maxOffset - offset;
    // The offset also falls when rows above the viewport shrink, by at most the lost height.
    const lostHeight = Math.max(0, previous.current.maxOffset - maxOffset);
    const hasScrolledUp = offset < previous.current.offset - lostHeight;
    const hasScrolledDown = offset > previous.current.offset;
    previous.current = { offset, maxOffset };

    if (hasScrolledUp && distance > END_TOLERANCE) isFollowing.current = false;
    else if (hasScrolledDown && canFollow && distance < FOLLOW_DISTANCE) isFollowing.current = true;
    setIsFarFromEnd(!isFollowing.current && distance > JUMP_BUTTON_DISTANCE);
  }

  return { isFarFromEnd, scrollToEnd, handleResize, handleScroll };
}
