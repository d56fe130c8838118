import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { paletteCss } from "@tow/rules";
import { build } from "esbuild";

const here = path.dirname(fileURLToPath(import.meta.url));

const PAGES = [
  { page: "index.html", entry: "main.js", title: "Dispatch desk", body: "body.html" },
  { page: "share.html", entry: "share/share.js", title: "Your tow truck", body: "share/body.html" },
];

const addressOf = (output) => `/desk/${path.basename(output)}`;

const htmlOf = ({ title, script, style, body }) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta name="robots" content="noindex">
<title>${title}</title>
<link rel="icon" href="/desk/icon.svg">
<link rel="stylesheet" href="${addressOf(style)}">
<script type="module" src="${addressOf(script)}"></script>
${body}</html>
`;

/** Bundles the dispatch desk and the share page into dist/desk, which is served at /desk/. */
const buildDesk = async () => {
  const outdir = path.join(here, "../dist/desk");
  await fs.rm(outdir, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: here,
    entryPoints: PAGES.map(({ entry }) => entry),
    entryNames: "[name]-[hash]",
    outdir,
    publicPath: "/desk",
    bundle: true,
    splitting: true,
    minify: true,
    metafile: true,
    format: "esm",
    target: "es2020",
    jsx: "automatic",
    loader: { ".js": "jsx", ".png": "file" },
    banner: { css: paletteCss() },
    logLevel: "error",
  });
  const outputs = Object.entries(metafile.outputs);
  for (const { page, entry, title, body } of PAGES) {
    const [script, { cssBundle }] = outputs.find(([, output]) => output.entryPoint === entry);
    const markup = await fs.readFile(path.join(here, body), "utf8");
    const html = htmlOf({ title, script, style: cssBundle, body: markup });
    await fs.writeFile(path.join(outdir, page), html);
  }
  await fs.copyFile(path.join(here, "icon.svg"), path.join(outdir, "icon.svg"));
};

export default buildDesk;

if (process.argv[1] === fileURLToPath(import.meta.url)) await buildDesk();
