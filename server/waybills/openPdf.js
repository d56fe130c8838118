// A program, run by checkPdf.js: opens each page of the PDF on standard input, and prints
// "readable", "password" or "damaged".
import { readFileSync, readSync } from "node:fs";
import { init } from "@embedpdf/pdfium";

const STDIN = 0;
const FPDF_ERR_PASSWORD = 4;

const sizeBytes = Number(process.argv[2]);
const wasmBinary = readFileSync(new URL(import.meta.resolve("@embedpdf/pdfium/pdfium.wasm")));
const library = await init({ wasmBinary });
library.PDFiumExt_Init();

const address = library.pdfium.wasmExports.malloc(sizeBytes);
const file = Buffer.from(library.pdfium.HEAPU8.buffer, address, sizeBytes);
// Straight into PDFium's memory, where a stream would leave a second copy behind.
for (let filled = 0, count = 1; count > 0 && filled < sizeBytes; filled += count) {
  count = readSync(STDIN, file, { offset: filled });
}

// PDFium opens whatever pages are left of a file that stops before its last cross-reference.
const isCutShort = () =>
  Math.max(file.lastIndexOf("startxref"), file.lastIndexOf("%%EOF")) < file.lastIndexOf(" 0 obj");

const opensEveryPage = (document) => {
  const pageCount = library.FPDF_GetPageCount(document);
  for (let index = 0; index < pageCount; index++) {
    const page = library.FPDF_LoadPage(document, index);
    if (!page) return false;
    library.FPDF_ClosePage(page);
  }
  return pageCount > 0;
};

const verdict = () => {
  if (isCutShort()) return "damaged";
  const document = library.FPDF_LoadMemDocument(address, sizeBytes, "");
  if (!document) return library.FPDF_GetLastError() === FPDF_ERR_PASSWORD ? "password" : "damaged";
  return opensEveryPage(document) ? "readable" : "damaged";
};

try {
  process.stdout.write(verdict());
} catch {
  // PDFium aborts when it is refused more memory.
  process.stdout.write("too_complex");
}
