/* global pdfReader, VIEWER_WORDS */
import { receiveFile, tellHost } from "./host.js";
import * as imageReader from "./image.js";
import { showSheets } from "./sheets.js";
import { enableZoom } from "./zoom.js";

const scroller = document.querySelector("main");
const column = document.getElementById("sheets");
const counter = document.querySelector("output");

const fail = () => {
  counter.textContent = "";
  tellHost("failed");
};

const speak = (language) => {
  const words = VIEWER_WORDS[language];
  document.documentElement.lang = language;
  document.title = words.title;
  scroller.setAttribute("aria-label", words.title);
  document.getElementById("zoom-in").setAttribute("aria-label", words.zoomIn);
  document.getElementById("zoom-out").setAttribute("aria-label", words.zoomOut);
  counter.textContent = words.opening;
  return words;
};

const show = async () => {
  const { file, language = "en" } = await receiveFile();
  const words = speak(language);
  const reader = file.type === "application/pdf" ? pdfReader : imageReader;
  const waybill = await reader.open(file, () => tellHost("textMissing"));
  const { redraw } = await showSheets({ waybill, words, scroller, column, counter, onFail: fail });
  enableZoom({ scroller, column, onSettled: redraw });
  tellHost("shown");
};

show().catch(fail);
