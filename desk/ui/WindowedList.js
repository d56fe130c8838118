import { useVirtualizer } from "@tanstack/react-virtual";
import { useCallback, useEffect, useRef, useState } from "react";

const SPARE_ROWS = 20;

// Several lists share one scrolling box, so none of them may move it.
const leaveScrollAlone = () => {};

/**
 * A list that draws only the rows near the screen, as `children(id)`. It scrolls with the nearest
 * `.scrolls` around it, and must be mounted with that box, even while it is empty.
 */
const WindowedList = ({ ids, rowPx, className, children }) => {
  const list = useRef(null);
  const [scrollMargin, setScrollMargin] = useState(0);
  const scroller = () => list.current?.closest(".scrolls");

  useEffect(() => {
    const [element, box] = [list.current, scroller()];
    const topOf = (one) => one.getBoundingClientRect().top;
    const watcher = new ResizeObserver(() =>
      setScrollMargin(Math.round(topOf(element) - topOf(box) + box.scrollTop)),
    );
    watcher.observe(box.firstElementChild);
    watcher.observe(element);
    return () => watcher.disconnect();
  }, []);

  const windowed = useVirtualizer({
    count: ids.length,
    getItemKey: useCallback((index) => ids[index], [ids]),
    getScrollElement: scroller,
    estimateSize: () => rowPx,
    scrollToFn: leaveScrollAlone,
    overscan: SPARE_ROWS,
    scrollMargin,
  });
  const rows = windowed.getVirtualItems();
  const paddingTop = (rows[0]?.start ?? scrollMargin) - scrollMargin;
  const paddingBottom =
    windowed.getTotalSize() - ((rows.at(-1)?.end ?? scrollMargin) - scrollMargin);

  return (
    <ul ref={list} className={className} style={{ paddingTop, paddingBottom }}>
      {rows.map(({ key, index }) => (
        <li
          key={key}
          ref={windowed.measureElement}
          data-index={index}
          aria-posinset={index + 1}
          aria-setsize={ids.length}
        >
          {children(key)}
        </li>
      ))}
    </ul>
  );
};

export default WindowedList;
