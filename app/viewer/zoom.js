const MAX_ZOOM = 5;
const BUTTON_STEP = 1.5;
const SETTLE_MS = 150;

const spanOf = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);

/** Zoom by pinch, trackpad and buttons. At 1 a page is as wide as the screen. */
export const enableZoom = ({ scroller, column, onSettled }) => {
  const zoomIn = document.getElementById("zoom-in");
  const zoomOut = document.getElementById("zoom-out");
  let zoom = 1;
  let timer;
  let span;

  const settle = () => {
    clearTimeout(timer);
    timer = setTimeout(onSettled, SETTLE_MS);
  };

  /** Keeps the point at `x`, `y` where it is on screen. */
  const zoomBy = (factor, x = scroller.clientWidth / 2, y = scroller.clientHeight / 2) => {
    const next = Math.min(MAX_ZOOM, Math.max(1, Number((zoom * factor).toFixed(4))));
    const { scrollLeft, scrollTop } = scroller;
    column.style.width = `${next * 100}%`;
    scroller.scrollLeft = ((scrollLeft + x) * next) / zoom - x;
    scroller.scrollTop = ((scrollTop + y) * next) / zoom - y;
    zoom = next;
    zoomIn.disabled = zoom === MAX_ZOOM;
    zoomOut.disabled = zoom === 1;
    settle();
  };

  const onPinch = (event) => {
    if (event.touches.length !== 2) return;
    if (event.cancelable) event.preventDefault();
    const [a, b] = event.touches;
    const previous = span;
    span = spanOf(event.touches);
    if (event.type === "touchstart") return;
    zoomBy(span / previous, (a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2);
  };

  // A pinch on a trackpad arrives as the wheel with Ctrl held.
  const onWheel = (event) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomBy(Math.exp(-event.deltaY / 200), event.clientX, event.clientY);
  };

  scroller.addEventListener("touchstart", onPinch, { passive: false });
  scroller.addEventListener("touchmove", onPinch, { passive: false });
  scroller.addEventListener("wheel", onWheel, { passive: false });
  zoomIn.addEventListener("click", () => zoomBy(BUTTON_STEP));
  zoomOut.addEventListener("click", () => zoomBy(1 / BUTTON_STEP));
  window.addEventListener("resize", settle);
  zoomIn.disabled = false;
};
