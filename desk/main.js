import { createRoot } from "react-dom/client";
import Session from "./Session.js";
import WordsProvider from "./words/WordsProvider.js";
import "./styles/theme.css";
import "./styles/controls.css";
import "./styles/layout.css";
import "./styles/jobs.css";
import "./styles/sheet.css";

createRoot(document.getElementById("desk")).render(
  <WordsProvider>
    <Session />
  </WordsProvider>,
);
