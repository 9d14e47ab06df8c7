import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Within this distance of the end, in points, the list counts as scrolled to the end. */
const END_THRESHOLD = 48;

/** Keeps a growing list at its end until the user scrolls back. Spread `scrollProps` on the list. */
export function useFollowNewest(scrollToEnd: () => void) {
  const [isFollowing, setIsFollowing] = useState(true);
  const previousOffset = useRef(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // New content also increases the distance, so only an upward scroll ends the following.
    if (distanceToEnd <= END_THRESHOLD) {
      setIsFollowing(true);
    } else if (contentOffset.y < previousOffset.current) {
      setIsFollowing(false);
    }
    previousOffset.current = contentOffset.y;
  }

  function scrollIfFollowing() {
    if (isFollowing) scrollToEnd();
  }

  function scrollToNewest() {
    setIsFollowing(true);
    scrollToEnd();
  }

  return {
    isFollowing,
    scrollToNewest,
    scrollProps: {
      onScroll: handleScroll,
      onContentSizeChange: scrollIfFollowing,
      onLayout: scrollIfFollowing,
      scrollEventThrottle: 32,
    },
  };
}
