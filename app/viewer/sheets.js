const MAX_CANVAS_PIXELS = 8_000_000;

// Padding keeps the proportions on WebViews that have no `aspect-ratio`.
const shape = (sheet, page) => {
  sheet.style.paddingTop = `${(100 * page.height) / page.width}%`;
};

const clear = (sheet) => {
  const canvas = sheet.firstChild;
  if (!canvas) return;
  // An empty canvas gives its memory back at once.
  canvas.width = 0;
  canvas.remove();
};

const paint = async (sheet, page) => {
  shape(sheet, page);
  const widest = Math.sqrt((MAX_CANVAS_PIXELS * page.width) / page.height);
  const width = Math.ceil(Math.min(sheet.clientWidth * window.devicePixelRatio, widest));
  if (!width || sheet.firstChild?.width === width) return;
  const canvas = document.createElement("canvas");
  canvas.width = width;
  canvas.height = Math.ceil((width * page.height) / page.width);
  await page.draw(canvas);
  clear(sheet);
  sheet.append(canvas);
};

/**
 * Lays out a blank sheet for every page and draws only those within a screen of the view, one at
 * a time. Resolves once the first page is drawn.
 */
export const showSheets = async ({ waybill, words, scroller, column, counter, onFail }) => {
  const firstPage = await waybill.getPage(1);
  const numbers = new Map();
  for (let number = 1; number <= waybill.pageCount; number++) {
    const sheet = column.appendChild(document.createElement("div"));
    sheet.setAttribute("role", "img");
    const name = words.page.replace("{number}", number).replace("{count}", waybill.pageCount);
    sheet.setAttribute("aria-label", name);
    shape(sheet, firstPage);
    numbers.set(sheet, number);
  }
  await paint(column.firstChild, firstPage);

  const near = new Set();
  let drawing = Promise.resolve();
  const refresh = (sheet) => {
    drawing = drawing
      .then(async () => {
        if (near.has(sheet)) await paint(sheet, await waybill.getPage(numbers.get(sheet)));
        else clear(sheet);
      })
      .catch(onFail);
  };

  const watch = (rootMargin, onChange) => {
    const observer = new IntersectionObserver((entries) => entries.forEach(onChange), {
      root: scroller,
      rootMargin,
    });
    numbers.forEach((_, sheet) => observer.observe(sheet));
  };
  watch("100% 0px", ({ target, isIntersecting }) => {
    if (isIntersecting) near.add(target);
    else near.delete(target);
    refresh(target);
  });
  counter.textContent = column.firstChild.getAttribute("aria-label");
  watch("-50% 0px", ({ target, isIntersecting }) => {
    if (isIntersecting) counter.textContent = target.getAttribute("aria-label");
  });

  return { redraw: () => near.forEach(refresh) };
};
