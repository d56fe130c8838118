/* global pdfReader, VIEWER_WORDS */
import { receiveFile, tellHost } from "./host.js";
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

/** A PNG or JPEG, as a document of one page. */
const openImage = async (file) => {
  const image = await createImageBitmap(file);
  const draw = (canvas) => {
    const context = canvas.getContext("2d");
    context.imageSmoothingQuality = "high";
    context.drawImage(image, 0, 0, canvas.width, canvas.height);
  };
  return { pageCount: 1, getPage: () => ({ width: image.width, height: image.height, draw }) };
};

const show = async () => {
  const { file, language = "en" } = await receiveFile();
  const words = speak(language);
  const open = file.type === "application/pdf" ? pdfReader.open : openImage;
  const waybill = await open(file, () => tellHost("textMissing"));
  const { redraw } = await showSheets({ waybill, words, scroller, column, counter, onFail: fail });
  enableZoom({ scroller, column, onSettled: redraw });
  tellHost("shown");
};

show().catch(fail);
