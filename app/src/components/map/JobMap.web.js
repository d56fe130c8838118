import StreetMap from "@tow/street-map";
import { useColors } from "../../theme.js";
import { WORDS } from "../../words.js";

export const canShowMap = true;

const JobMap = ({ truck, ...props }) => (
  <StreetMap
    label={WORDS.job.map}
    dark={useColors().isNight}
    trucks={truck ? [{ ...truck, id: "own" }] : []}
    {...props}
  />
);

export default JobMap;
