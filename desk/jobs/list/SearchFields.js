import Field from "../../ui/Field.js";
import { useWords } from "../../words/useWords.js";
import { faultOfDays, LAST_DAY } from "../../days.js";

const LONGEST_QUERY = 200;

export const NO_SEARCH = { q: "", from: "", to: "" };

export const isSearching = ({ q, from, to }) => Boolean(q.trim() || from || to);

const SearchFields = ({ search, onChange }) => {
  const words = useWords();
  const fault = faultOfDays(search);
  const boundTo = (name) => ({
    required: false,
    value: search[name],
    onChange: ({ target }) => onChange({ ...search, [name]: target.value }),
  });

  return (
    <search className="stack">
      <Field
        label={words.list.search}
        type="search"
        placeholder={words.list.searchBy}
        maxLength={LONGEST_QUERY}
        {...boundTo("q")}
      />
      <details>
        <summary>{words.list.byDate}</summary>
        <div className="pair">
          <Field label={words.list.from} type="date" max={LAST_DAY} {...boundTo("from")} />
          <Field
            label={words.list.to}
            type="date"
            max={LAST_DAY}
            error={fault && words.refusal(fault)}
            {...boundTo("to")}
          />
        </div>
      </details>
      {isSearching(search) && (
        <button onClick={() => onChange(NO_SEARCH)}>{words.list.clearSearch}</button>
      )}
    </search>
  );
};

export default SearchFields;
