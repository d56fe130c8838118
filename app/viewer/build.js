import { createHash } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { paletteCss } from "@tow/rules";
import { build } from "esbuild";
import { CATALOGUES } from "../src/words/index.js";

const here = path.dirname(fileURLToPath(import.meta.url));
const pdfjs = path.dirname(fileURLToPath(import.meta.resolve("pdfjs-dist/package.json")));

const bundle = async (entry, options) => {
  const { outputFiles } = await build({
    entryPoints: [path.join(here, entry)],
    bundle: true,
    minify: true,
    write: false,
    logLevel: "error",
    ...options,
  });
  // Inside a script element, "<!--" changes how the HTML parser looks for the end tag.
  return outputFiles[0].text.replaceAll("<!--", "\\x3C!--");
};

/** The files of pdf.js whose names match, as `[name, text]` pairs. */
const readPdfjsFiles = async (pattern, encoding) => {
  const files = [];
  for (const folder of [".", "standard_fonts", "wasm"]) {
    for (const name of (await fs.readdir(path.join(pdfjs, folder))).sort()) {
      if (!pattern.test(name)) continue;
      files.push([name, await fs.readFile(path.join(pdfjs, folder, name), encoding)]);
    }
  }
  return files;
};

const VIEWER_WORDS = JSON.stringify(
  Object.fromEntries(
    Object.entries(CATALOGUES).map(([language, { viewer }]) => [language, viewer]),
  ),
);

const dataBlock = ([name, text]) => `<script type="text/plain" id="${name}">${text}</script>`;
const hashOf = (text) => `'sha256-${createHash("sha256").update(text).digest("base64")}'`;

/** Writes the waybill viewer as one page that needs no network, and its scripts' CSP hashes. */
const buildViewer = async (outDir = path.join(here, "../generated")) => {
  const [style, resources, licences, ...scripts] = await Promise.all([
    bundle("page.css", { banner: { css: paletteCss() } }),
    readPdfjsFiles(/\.(pfb|ttf)$|^(jbig2|openjpeg)\.wasm$/, "base64"),
    readPdfjsFiles(/^LICENSE(?!.*(QCMS|QUICKJS))/, "utf8"),
    // Two scripts, so that a WebView too old for pdf.js can still say so, and show images.
    bundle("pdf.js", { globalName: "pdfReader", external: ["node:*"] }),
    bundle("page.js", { target: "es2016", define: { VIEWER_WORDS } }),
  ]);
  const hashes = scripts.map(hashOf);
  const policy = [
    "default-src 'none'",
    `script-src ${hashes.join(" ")} 'wasm-unsafe-eval'`,
    `style-src ${hashOf(style)}`,
    "base-uri 'none'",
    "form-action 'none'",
  ];
  const page = `<!doctype html>
<html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join("; ")}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${style}</style>
<main tabindex="0"><div id="sheets"></div></main>
<footer>
<output></output>
<button id="zoom-out" disabled>−</button>
<button id="zoom-in" disabled>+</button>
</footer>
${[...resources, ...licences].map(dataBlock).join("\n")}
${scripts.map((script) => `<script>${script}</script>`).join("\n")}
</html>
`;
  await fs.mkdir(outDir, { recursive: true });
  await fs.writeFile(path.join(outDir, "viewer.html"), page);
  await fs.writeFile(path.join(outDir, "viewer-hashes.json"), JSON.stringify(hashes));
};

export default buildViewer;

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildViewer();
