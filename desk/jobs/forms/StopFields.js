import { STOP_FIELDS } from "@tow/rules";
import { api } from "../../store/api.js";
import Field from "../../ui/Field.js";
import { useWords } from "../../words/useWords.js";
import AddressField from "./AddressField.js";

/** The address and coordinates of each stop of `editor`, which comes from `useStops`. */
const StopFields = ({ editor }) => {
  const { stops: words, refusal } = useWords();
  const { search, bounds } = api.useMapQuery().data;
  const hintOf = (kind, { isPinLeft, isGuess }) => {
    const doubt = isPinLeft ? words.pinLeft : isGuess && words.pinGuessed;
    return doubt && (editor.picking === kind && bounds ? `${doubt} ${words.clickToMove}` : doubt);
  };
  const fieldsOf = ({ kind, address, coordinates, place, ...doubts }) => (
    <div key={kind} className="stack" onFocus={() => editor.setPicking(kind)}>
      <AddressField
        label={words.address[kind]}
        name={STOP_FIELDS[kind].address}
        placeholder={search === "ready" ? words.searchBy : undefined}
        value={address}
        onChange={(typed) => editor.setAddress(kind, typed)}
        onChoose={(found) => editor.choose(kind, found)}
      />
      <Field
        label={words.coordinates[kind]}
        name={STOP_FIELDS[kind].lat}
        placeholder={words.paste}
        required={false}
        aria-required
        value={coordinates}
        hint={hintOf(kind, doubts)}
        error={coordinates && !place && refusal({ code: "bad_coordinates", kind })}
        onChange={({ target }) => editor.setCoordinates(kind, target.value)}
      />
    </div>
  );

  return (
    <>
      {editor.stops.map(fieldsOf)}
      {search === "needs_import" && <small className="muted">{words.needsImport}</small>}
    </>
  );
};

export default StopFields;
