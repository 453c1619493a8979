import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

/** How far from the latest message the user must be before a way back is offered. */
const FAR = 600;

interface ThreadScroll<Item> {
  listProps: Pick<FlatListProps<Item>, 'onLayout' | 'onScroll' | 'onScrollBeginDrag'> & {
    ref: RefObject<FlatList<Item> | null>;
  };
  isFar: boolean;
  toLatest: () => void;
  onEntryHeight: (questionId: string, height: number) => void;
}

/**
 * An inverted list follows the end of a growing reply, which would carry a long one's opening out of sight.
 * So the question just asked is held on the screen until the user scrolls.
 */
export function useThreadScroll<Item>(askedId: string | undefined): ThreadScroll<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const view = useRef({ height: 0, heldId: '', heldOffset: 0 }).current;
  const [isFar, setFar] = useState(false);

  useEffect(() => {
    if (!askedId) return;
    Object.assign(view, { heldId: askedId, heldOffset: 0 });
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [askedId, view]);

  const onEntryHeight = useCallback(
    (questionId: string, height: number) => {
      if (questionId !== view.heldId) return;
      view.heldOffset = Math.max(0, height - view.height);
      ref.current?.scrollToOffset({ offset: view.heldOffset, animated: false });
    },
    [view],
  );

  const letGo = (): void => void (view.heldId = '');
  return {
    isFar,
    onEntryHeight,
    toLatest() {
      letGo();
      ref.current?.scrollToOffset({ offset: 0 });
    },
    listProps: {
      ref,
      onLayout: ({ nativeEvent }) => void (view.height = nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => setFar(nativeEvent.contentOffset.y > view.heldOffset + FAR),
      onScrollBeginDrag: letGo,
    },
  };
}
