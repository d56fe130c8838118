import { useId } from "react";
import { api } from "../../store/api.js";
import DeskMap from "../../ui/DeskMap.js";
import { useWords } from "../../words/useWords.js";

/** The map on which a click sets a stop of `editor`. */
const StopPicker = ({ editor, trucks }) => {
  const words = useWords();
  const labelId = useId();
  const { bounds } = api.useMapQuery().data;
  return (
    <>
      {bounds && editor.stops.length > 1 && (
        <div className="row" role="radiogroup" aria-labelledby={labelId}>
          <span id={labelId}>{words.stops.clickSets}</span>
          {editor.stops.map(({ kind }) => (
            <label key={kind} className="choice">
              <input
                type="radio"
                name="picking"
                checked={editor.picking === kind}
                onChange={() => editor.setPicking(kind)}
              />
              {words.stop[kind]}
            </label>
          ))}
        </div>
      )}
      <DeskMap
        label={words.stops.pick}
        stops={editor.pins}
        trucks={trucks}
        fitKey={editor.fitKey}
        onPick={editor.pick}
      />
    </>
  );
};

export default StopPicker;
