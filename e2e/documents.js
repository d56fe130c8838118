import { crc32, deflateSync } from "node:zlib";
import {
  concatTransformationMatrix,
  drawObject,
  PDFDocument,
  PDFString,
  StandardFonts,
} from "pdf-lib";

const A4 = [595, 842];
const SIDE = 64;

const uint32 = (...values) =>
  Buffer.from(values.map((value) => value.toString(16).padStart(8, "0")).join(""), "hex");

/** A PDF of text in a font that it does not embed. */
export const textPdf = async ({ pages = 1, title = "Carta porte" } = {}) => {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (let number = 1; number <= pages; number++) {
    const page = pdf.addPage(A4);
    page.drawText(title, { font, size: 48, x: 50, y: 740 });
    page.drawText(`Sheet ${number} of ${pages}`, { font, size: 24, x: 50, y: 690 });
  }
  return Buffer.from(await pdf.save());
};

const chineseFont = (Encoding) => ({
  Subtype: "Type0",
  BaseFont: "STSong-Light",
  Encoding,
  DescendantFonts: [
    {
      Type: "Font",
      Subtype: "CIDFontType0",
      BaseFont: "STSong-Light",
      CIDSystemInfo: {
        Registry: PDFString.of("Adobe"),
        Ordering: PDFString.of("GB1"),
        Supplement: 2,
      },
      FontDescriptor: { Type: "FontDescriptor", FontName: "STSong-Light", Flags: 6 },
    },
  ],
});

const ABSENT_FONTS = {
  "STSong by Unicode": chineseFont("UniGB-UCS2-H"),
  "STSong by glyph": chineseFont("Identity-H"),
  Verdana: { Subtype: "TrueType", BaseFont: "Verdana", Encoding: "WinAnsiEncoding" },
};

/** A PDF whose text is in a font that is neither in the file nor in the viewer. */
export const absentFontPdf = async (name) => {
  const pdf = await PDFDocument.create();
  const { node } = pdf.addPage(A4);
  const font = pdf.context.register(pdf.context.obj({ Type: "Font", ...ABSENT_FONTS[name] }));
  const text = `BT ${node.newFontDictionary("F", font)} 48 Tf 50 740 Td <4E2D5A47> Tj ET`;
  node.addContentStream(pdf.context.register(pdf.context.stream(text)));
  return Buffer.from(await pdf.save());
};

/** Four upright bars (white, black, white, black) in Group 4 fax coding. */
const faxBars = () => {
  const [horizontalMode, white16, black16, asAbove] = ["001", "101010", "0000010111", "1"];
  const bits = (horizontalMode + white16 + black16).repeat(2) + asAbove.repeat(4 * (SIDE - 1));
  return Buffer.from(bits.match(/.{1,8}/g).map((byte) => parseInt(byte.padEnd(8, "0"), 2)));
};

/** The same bars as JBIG2: a page segment, then one fax-coded region. */
const jbig2Bars = () => {
  const segment = (number, type, ...parts) => {
    const data = Buffer.concat(parts);
    return [uint32(number), Buffer.from([type, 0, 1]), uint32(data.length), data];
  };
  return Buffer.concat([
    ...segment(0, 48, uint32(SIDE, SIDE, 0, 0), Buffer.from([0, 0, 0])),
    ...segment(1, 38, uint32(SIDE, SIDE, 0, 0), Buffer.from([0, 1]), faxBars()),
  ]);
};

const SCANS = {
  CCITT: [faxBars, { Filter: "CCITTFaxDecode", DecodeParms: { K: -1, Columns: SIDE, Rows: SIDE } }],
  JBIG2: [jbig2Bars, { Filter: "JBIG2Decode" }],
};

/** A PDF as a scanner writes it: one picture of the bars, in "CCITT" or "JBIG2". */
export const scannedPdf = async (coding) => {
  const [bars, filter] = SCANS[coding];
  const pdf = await PDFDocument.create();
  const picture = pdf.context.stream(bars(), {
    Type: "XObject",
    Subtype: "Image",
    Width: SIDE,
    Height: SIDE,
    ColorSpace: "DeviceGray",
    BitsPerComponent: 1,
    ...filter,
  });
  const page = pdf.addPage(A4);
  const name = page.node.newXObject("Scan", pdf.context.register(picture));
  page.pushOperators(concatTransformationMatrix(A4[0], 0, 0, A4[1], 0, 0), drawObject(name));
  return Buffer.from(await pdf.save());
};

/** The bars as a PNG. */
export const barsPng = () => {
  const chunk = (type, data) => {
    const body = Buffer.concat([Buffer.from(type), data]);
    return [uint32(data.length), body, uint32(crc32(body))];
  };
  const row = [0, ...Array.from({ length: SIDE }, (_, x) => (x % 32 < 16 ? 255 : 0))];
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    ...chunk("IHDR", Buffer.concat([uint32(SIDE, SIDE), Buffer.from([8, 0, 0, 0, 0])])),
    ...chunk("IDAT", deflateSync(Buffer.from(Array(SIDE).fill(row).flat()))),
    ...chunk("IEND", Buffer.alloc(0)),
  ]);
};
