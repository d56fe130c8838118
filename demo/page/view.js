import { DEMO_WORDS } from "./words/index.js";

export const part = (id) => document.getElementById(id);

/** An element names its words in `data-text`, `data-title` or `data-label`. */
const PROPERTIES = { text: "textContent", title: "title", label: "ariaLabel" };

export const showLanguage = (language) => {
  document.documentElement.lang = language;
  for (const [name, property] of Object.entries(PROPERTIES)) {
    for (const element of document.querySelectorAll(`[data-${name}]`)) {
      element[property] = DEMO_WORDS[language][element.dataset[name]];
    }
  }
};

/** Writes the line only when it changes, since a screen reader speaks it each time. */
export const say = (line) => {
  if (part("next").dataset.line === line) return;
  part("next").dataset.line = line;
  const bold = (textContent) => Object.assign(document.createElement("b"), { textContent });
  part("next").replaceChildren(...line.split("*").map((text, at) => (at % 2 ? bold(text) : text)));
};

/** Changes the desk's address as a link to it would, such as `{job}` to open that job. */
export const steerDesk = (changes) => {
  const { location } = part("desk").contentWindow;
  // Until the desk has loaded, the address that holds its key is only the frame's.
  const { hash } = location.protocol === "about:" ? new URL(part("desk").src) : location;
  const now = Object.fromEntries(new URLSearchParams(hash.slice(1)));
  location.replace(`/desk/#${new URLSearchParams({ ...now, ...changes })}`);
};
