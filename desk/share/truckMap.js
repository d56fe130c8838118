import { createRoot } from "react-dom/client";
import MapBox from "../ui/MapBox.js";
import { SHARE_WORDS } from "./words/index.js";

const COVERED = { right: 55, bottom: 20 };

let root;

export const showTruck = (element, { position, pickup }, language) => {
  root ??= createRoot(element);
  root.render(
    <MapBox
      label={SHARE_WORDS[language].map}
      language={language}
      padding={COVERED}
      stops={pickup ? [{ kind: "pickup", ...pickup }] : []}
      trucks={position ? [{ id: "truck", ...position }] : []}
      fitKey={`${Boolean(pickup)} ${Boolean(position)}`}
    />,
  );
};
