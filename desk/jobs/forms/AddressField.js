import { useId, useState } from "react";
import { api } from "../../store/api.js";
import Field from "../../ui/Field.js";
import { useSettled } from "../../ui/useSettled.js";
import { useWords } from "../../words/useWords.js";
import { readPin } from "./stops.js";

const SHORTEST_QUERY = 2;
const LONGEST_QUERY = 2000;
const MOVES = { ArrowDown: 1, ArrowUp: -1 };

/** An address, with suggestions from the imported map and from recent jobs as it is typed. */
const AddressField = ({ value, onChange, onChoose, ...field }) => {
  const words = useWords();
  const listId = useId();
  const [isOpen, setOpen] = useState(false);
  const [marked, setMarked] = useState(0);
  const typed = value.trim().slice(0, LONGEST_QUERY);
  const q = useSettled(typed);
  const isAsking = isOpen && q.length >= SHORTEST_QUERY;
  const search = api.usePlacesQuery({ q }, { skip: !isAsking });
  const isCurrent = isAsking && q === typed && !search.isFetching;
  const places = (isAsking && !search.isError && search.data) || [];

  const type = ({ target }) => {
    onChange(target.value);
    setMarked(0);
    setOpen(true);
  };
  const choose = (place) => {
    onChoose(place);
    // On a slow link it may answer what was typed a moment ago, and lack the words added since.
    if (!isCurrent && !place.address.toLowerCase().includes(typed.toLowerCase())) onChange(value);
    setOpen(false);
  };
  // Coordinates, a link or a Plus Code name one place, so there is nothing to choose among.
  const leave = () => {
    const pin = isCurrent ? places.find(({ kind }) => kind === "pin") : readPin(typed);
    if (isOpen && pin) onChoose({ address: value, ...pin });
    setOpen(false);
  };
  const onKeyDown = (event) => {
    const { key } = event;
    if (!isAsking || !(key in MOVES || key === "Enter" || key === "Escape")) return;
    event.preventDefault();
    if (key === "Escape") setOpen(false);
    if (places.length === 0) return;
    if (key in MOVES) setMarked((marked + MOVES[key] + places.length) % places.length);
    // Suggestions for what was typed a moment ago are never taken unseen.
    if (key === "Enter" && isCurrent) choose(places[marked] ?? places[0]);
  };

  const suggestions = places.length > 0 && (
    <ul id={listId} role="listbox" aria-label={words.stops.suggestions} className="suggestions">
      {places.map((place, index) => (
        <li
          key={index}
          id={`${listId}-${index}`}
          role="option"
          aria-selected={index === marked}
          className="line"
          onMouseDown={(event) => event.preventDefault()}
          onClick={() => choose(place)}
        >
          {place.label}{" "}
          <small className={place.guess ? "flag" : "muted"}>
            {words.stops.kinds[place.kind]}
            {place.guess && `, ${words.stops.guess}`}
          </small>
        </li>
      ))}
    </ul>
  );
  const whyNone = search.isError ? words.refusal(search.error) : words.stops.noneFound;
  const nothing = isAsking && (
    <p role="status" className="suggestions muted">
      {isCurrent ? whyNone : words.desk.loading}
    </p>
  );

  return (
    <Field
      {...field}
      value={value}
      aria-autocomplete="list"
      aria-controls={suggestions ? listId : undefined}
      aria-activedescendant={places[marked] && `${listId}-${marked}`}
      below={<div className="drops-down">{suggestions || nothing}</div>}
      onChange={type}
      onKeyDown={onKeyDown}
      onBlur={leave}
    />
  );
};

export default AddressField;
