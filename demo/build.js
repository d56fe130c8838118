import fs from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { paletteCss } from "@tow/rules";
import { build } from "esbuild";

const folder = (relative) => fileURLToPath(new URL(relative, import.meta.url));

/** Bundles the demo's page into dist/demo, which is served at /demo/. */
const buildDemo = async () => {
  const outdir = folder("../dist/demo");
  await fs.rm(outdir, { recursive: true, force: true });
  const common = { absWorkingDir: folder("page"), outdir, bundle: true, logLevel: "error" };
  await build({
    ...common,
    entryPoints: ["main.js", "style.css", "index.html"],
    format: "esm",
    loader: { ".html": "copy" },
    banner: { css: paletteCss() },
  });
  // Not a module, which would run too late to stand between the app and the browser.
  await build({ ...common, entryPoints: ["handset.js"], format: "iife" });
};

export default buildDemo;
