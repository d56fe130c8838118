// These run in the page.

/** Controls that are too small for a glove, or that leave the screen's sides. */
export const misfitControls = () =>
  [...document.querySelectorAll("[role=button], [role=switch], [role=radio], input, textarea")]
    .filter((it) => it.checkVisibility() && !it.closest("[aria-hidden=true], .street-map"))
    .filter((control) => {
      const { width, height, left, right } = control.getBoundingClientRect();
      return Math.min(width, height) < 48 || left < 0 || right > window.innerWidth;
    })
    .map((control) => control.ariaLabel ?? control.textContent);

/** Words that are split over two lines, or that stick out of a box that they are in. */
export const brokenWords = () => {
  const sticksOut = ({ left, right }, element) => {
    if (!element) return false;
    const box = element.getBoundingClientRect();
    const isOutside = box.width > 0 && (left < box.left - 1 || right > box.right + 1);
    const isHeldIn = element.matches("[dir], [role], body");
    return (isHeldIn && isOutside) || sticksOut({ left, right }, element.parentElement);
  };

  const broken = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement: element } = node;
    // Folded notes show their first line, and all the rest after a tap.
    const isExempt = element.closest("[aria-hidden=true], .street-map, [aria-expanded=false]");
    if (isExempt || !element.checkVisibility()) continue;
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const pieces = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (pieces.length > 1 || pieces.some((piece) => sticksOut(piece, element))) broken.push(word);
    }
  }
  return broken;
};
