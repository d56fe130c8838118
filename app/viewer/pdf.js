// With the worker's module in the page, pdf.js needs no worker address.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";
import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";
import { bytesOf } from "./base64.js";

// pdf.js supports nothing older, and there it may leave parts of a page out without an error.
const OLDEST_CHROME = 125;

/** Hands pdf.js the standard fonts and the scan decoders that the build put in the page. */
class InlineData {
  async fetch({ filename }) {
    return bytesOf(document.getElementById(filename).textContent);
  }
}

// A font that failed to load is there as its error. A simple one that the file leaves out is
// drawn in a look-alike, but a composite one's codes mean nothing without it.
const isUndrawable = ([, font]) =>
  typeof font === "string" || (font?.missingFile && font.composite);

const pageOf = (page, onTextMissing) => {
  const { width, height } = page.getViewport({ scale: 1 });
  return {
    width,
    height,
    draw: async (canvas) => {
      const viewport = page.getViewport({ scale: canvas.width / width });
      await page.render({ canvas, viewport }).promise;
      if ([...page.commonObjs].some(isUndrawable)) onTextMissing();
      page.cleanup();
    },
  };
};

export const open = async (file, onTextMissing) => {
  const [, chrome] = navigator.userAgent.match(/Chrome\/(\d+)/) ?? [];
  if (chrome < OLDEST_CHROME) throw new Error(`Chrome ${chrome} is too old for pdf.js`);
  const pdf = await getDocument({
    data: await file.arrayBuffer(),
    BinaryDataFactory: InlineData,
    useSystemFonts: false,
    fontExtraProperties: true,
  }).promise;
  return {
    pageCount: pdf.numPages,
    getPage: async (number) => pageOf(await pdf.getPage(number), onTextMissing),
  };
};
