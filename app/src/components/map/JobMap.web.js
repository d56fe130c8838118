import StreetMap from "@tow/street-map";
import { useColors } from "../../theme.js";
import { useWords } from "../common/useWords.js";

export const canShowMap = true;

const JobMap = ({ truck, ...props }) => {
  const { job, language } = useWords();
  return (
    <StreetMap
      label={job.map}
      language={language}
      dark={useColors().isNight}
      trucks={truck ? [{ ...truck, id: "own" }] : []}
      {...props}
    />
  );
};

export default JobMap;
