/* global pdfReader */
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

const show = async () => {
  const file = await receiveFile();
  const reader = file.type === "application/pdf" ? pdfReader : imageReader;
  const waybill = await reader.open(file);
  const { redraw } = await showSheets({ waybill, scroller, column, counter, onFail: fail });
  enableZoom({ scroller, column, onSettled: redraw });
  tellHost("shown");
};

show().catch(fail);
