import { useRef } from "react";

/** Scrolls down to the foot of the row with the id `wanted`, when it grows or the list shrinks. */
export function useRowInSight(wanted) {
  const scroller = useRef(null);
  const seen = useRef({ top: 0, height: 0, feet: {} });

  function reveal() {
    const { top, height, feet } = seen.current;
    const y = feet[wanted] - height;
    if (y > top) scroller.current.scrollTo({ y, animated: false });
  }

  return {
    scrollerProps: {
      ref: scroller,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        seen.current.top = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        seen.current.height = nativeEvent.layout.height;
        reveal();
      },
    },
    onRowLayout(id, { nativeEvent: { layout } }) {
      seen.current.feet[id] = Math.ceil(layout.y + layout.height) + 1;
      if (id === wanted) reveal();
    },
  };
}
