// Makes the app's icons, its launch screen and its sounds. Usage: node app/resources/make.js
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { PALETTE } from "@tow/rules";
import { browserOptions } from "../../scripts/browser.js";

const { brand, white } = PALETTE.day;
const pathOf = (file) => fileURLToPath(new URL(file, import.meta.url));

const truck = (holes) => `
  <g fill="${white}">
    <rect x="425" y="266" width="175" height="37" rx="16"/>
    <path d="M343 486V374a56 56 0 0 1 56-56h227a56 56 0 0 1 56 56v112z"/>
    <rect x="271" y="390" width="48" height="87" rx="16"/>
    <rect x="706" y="390" width="48" height="87" rx="16"/>
    <rect x="312" y="497" width="401" height="139" rx="40"/>
    <rect x="292" y="650" width="441" height="42" rx="21"/>
    <rect x="338" y="676" width="83" height="78" rx="20"/>
    <rect x="604" y="676" width="83" height="78" rx="20"/>
  </g>
  <g fill="${holes}">
    <rect x="384" y="358" width="257" height="98" rx="26"/>
    <circle cx="379" cy="564" r="31"/><circle cx="646" cy="564" r="31"/>
    <rect x="445" y="528" width="135" height="21" rx="10"/>
    <rect x="445" y="574" width="135" height="21" rx="10"/>
  </g>`;

const ICON = `<svg viewBox="0 0 1024 1024"><rect width="1024" height="1024" fill="${brand}"/>${truck(brand)}</svg>`;
// Android keeps only the outline of a notification's icon.
const OUTLINE = `<svg viewBox="250 248 524 524"><mask id="truck">${truck("black")}</mask>
  <rect width="1024" height="1024" fill="${white}" mask="url(#truck)"/></svg>`;

const PICTURES = [
  ["icon.png", ICON, 1024],
  ["notification.png", OUTLINE, 96],
  ["splash.png", OUTLINE, 512],
  ["../public/icon-192.png", ICON, 192],
  ["../public/icon-512.png", ICON, 512],
];

const drawPictures = async () => {
  const browser = await chromium.launch(browserOptions());
  for (const [file, svg, size] of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">${svg}`);
    await page.screenshot({ path: pathOf(file), omitBackground: true });
  }
  await browser.close();
};

const SAMPLES_PER_SECOND = 11_025;
const NOTE_SECONDS = 0.14;
const PHRASE_SECONDS = 1.4;
// High notes, which a phone's speaker carries over an engine. A notification cannot loop its sound,
// so the file repeats the phrase. An offer's rises, and a reminder's falls.
const SOUNDS = [
  { file: "offer.wav", notesHz: [1047, 1319, 1568, 2093, 1568, 2093], phrases: 4 },
  { file: "reminder.wav", notesHz: [1760, 1760, 1319], phrases: 2 },
];

const loudnessAt = (notesHz, seconds) => {
  const inPhrase = seconds % PHRASE_SECONDS;
  const hertz = notesHz[Math.floor(inPhrase / NOTE_SECONDS)] ?? 0;
  const inNote = inPhrase % NOTE_SECONDS;
  const fade = Math.min(1, inNote / 0.005, (NOTE_SECONDS - inNote) / 0.03);
  const angle = 2 * Math.PI * hertz * inNote;
  return fade * (0.8 * Math.sin(angle) + 0.2 * Math.sin(2 * angle));
};

const writeSound = ({ file, notesHz, phrases }) => {
  const samples = Int16Array.from(
    { length: Math.round(phrases * PHRASE_SECONDS * SAMPLES_PER_SECOND) },
    (_, index) => 32_767 * loudnessAt(notesHz, index / SAMPLES_PER_SECOND),
  );
  const [short, long] = [Uint16Array, Uint32Array].map(
    (type) => (number) => type.of(number).buffer,
  );
  const format = [
    short(1),
    short(1),
    long(SAMPLES_PER_SECOND),
    long(2 * SAMPLES_PER_SECOND),
    short(2),
    short(16),
  ];
  const wav = [
    "RIFF",
    long(36 + samples.byteLength),
    "WAVEfmt ",
    long(16),
    ...format,
    "data",
    long(samples.byteLength),
    samples.buffer,
  ];
  fs.writeFileSync(pathOf(file), Buffer.concat(wav.map((part) => Buffer.from(part))));
};

SOUNDS.forEach(writeSound);
await drawPictures();
