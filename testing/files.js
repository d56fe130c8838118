import { randomBytes } from "node:crypto";

export const AS_PDF = { "content-type": "application/pdf" };
export const AS_PNG = { "content-type": "image/png" };

export const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==",
  "base64",
);

/** A stream object, from its Latin-1 text. */
export const pdfStream = (data, entries = "") =>
  `<</Length ${String(data.length).padStart(9, "0")}${entries}>>stream\n${data}\nendstream`;

/** A PDF of one page, whose content is object 4. `more` are objects 5 and on. */
export const onePagePdf = ({
  content = pdfStream("9 9 99 99 re f"),
  more = [],
  trailer = "",
} = {}) => {
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    "<</Type/Pages/Kids[3 0 R]/Count 1>>",
    "<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R>>",
    content,
    ...more,
  ];
  const offset = (text) => String(text.length).padStart(10, "0");
  let body = "%PDF-1.4\n";
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${offset(body)} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const end = `trailer<</Size ${objects.length + 1}/Root 1 0 R${trailer}>>\nstartxref\n${offset(body)}\n%%EOF\n`;
  return Buffer.from(body + table + end, "latin1");
};

export const PDF = onePagePdf();

/** A sound PDF of exactly `sizeBytes`, filled with noise as a scan is. */
export const pdfOfSize = (sizeBytes) => {
  const filledWith = (count) =>
    onePagePdf({ more: [pdfStream(randomBytes(count).toString("latin1"))] });
  return filledWith(sizeBytes - filledWith(0).length);
};
