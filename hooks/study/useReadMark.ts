import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useMarks } from '../data/useMarks';

/** Marks a topic as read when its end scrolls into view, unless the learner has already chosen. */
export function useReadMark(topicId: string) {
  const { markedIds, setMark } = useMarks('readMark');
  const endOffsetRef = useRef(Infinity);
  const isDecidedRef = useRef(false);
  const isRead = markedIds.has(topicId);

  function setIsRead(nextIsRead: boolean) {
    isDecidedRef.current = true;
    if (nextIsRead !== isRead) setMark(topicId, nextIsRead);
  }

  function handleEndReached() {
    if (!isDecidedRef.current) setIsRead(true);
  }

  return {
    isRead,
    setIsRead,
    handleEndReached,
    /** For the scroll view's direct child that follows the text. */
    handleEndLayout(event: LayoutChangeEvent) {
      endOffsetRef.current = event.nativeEvent.layout.y;
    },
    handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      const bottomOffset = nativeEvent.contentOffset.y + nativeEvent.layoutMeasurement.height;
      if (bottomOffset >= endOffsetRef.current) handleEndReached();
    },
  };
}
