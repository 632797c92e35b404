import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useRef, useState, type RefObject } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

/** Distances from the end of the list, in points. */
const END_TOLERANCE = 8;
const FOLLOW_DISTANCE = 120;
const JUMP_BUTTON_DISTANCE = 300;

/** After the viewport is resized, FlashList corrects its offset for this long. */
const RESIZE_SETTLE_MS = 500;

interface FollowScroll {
  isFarFromEnd: boolean;
  /** Scrolls to the end and follows it from then on. */
  scrollToEnd: () => void;
  handleContentResize: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleViewportLayout: () => void;
  setIsDragging: (isDragging: boolean) => void;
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
  const previous = useRef({ offset: 0, maxOffset: 0, width: 0 });
  const viewport = useRef({ hasLayout: false, resizedAt: 0, isDragging: false });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  const handleContentResize = useCallback(() => {
    if (isFollowing.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, [listRef]);

  const scrollToEnd = useCallback(() => {
    isFollowing.current = true;
    setIsFarFromEnd(false);
    handleContentResize();
  }, [handleContentResize]);

  function handleViewportLayout(): void {
    if (viewport.current.hasLayout) viewport.current.resizedAt = Date.now();
    viewport.current.hasLayout = true;
    handleContentResize();
  }

  function setIsDragging(isDragging: boolean): void {
    viewport.current.isDragging = isDragging;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const distance = maxOffset - offset;
    // The offset also falls when rows above the viewport shrink, by at most the lost height.
    const lostHeight = Math.max(0, previous.current.maxOffset - maxOffset);
    const hasScrolledUp = offset < previous.current.offset - lostHeight;
    const hasScrolledDown = offset > previous.current.offset;
    const { width } = nativeEvent.layoutMeasurement;
    // A scroll event can report a new width before the layout event does.
    if (previous.current.width > 0 && width !== previous.current.width) handleViewportLayout();
    previous.current = { offset, maxOffset, width };

    const { resizedAt, isDragging } = viewport.current;
    if (!isDragging && Date.now() - resizedAt < RESIZE_SETTLE_MS) {
      if (distance > END_TOLERANCE) handleContentResize();
    } else if (hasScrolledUp && distance > END_TOLERANCE) isFollowing.current = false;
    else if (hasScrolledDown && canFollow && distance < FOLLOW_DISTANCE) isFollowing.current = true;
    setIsFarFromEnd(!isFollowing.current && distance > JUMP_BUTTON_DISTANCE);
  }

  return {
    isFarFromEnd,
    scrollToEnd,
    handleContentResize,
    handleScroll,
    handleViewportLayout,
    setIsDragging
  };
}
