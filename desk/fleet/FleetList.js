import DialogButton from "../ui/DialogButton.js";
import Section from "../ui/Section.js";
import WindowedList from "../ui/WindowedList.js";

export const ROW_PX = 65;

/** A page of drivers or of trucks. `words` has its `new` button and what to say with `none`. */
const FleetList = ({ title, words, newDialog, ids, Row }) => (
  <div className="scrolls">
    <div className="pane narrow">
      <Section
        title={title}
        heading="h2"
        action={
          <DialogButton dialog={newDialog} look="solid">
            {words.new}
          </DialogButton>
        }
      >
        {ids.length === 0 && <p className="muted">{words.none}</p>}
        <WindowedList className="rows" ids={ids} rowPx={ROW_PX}>
          {(id) => <Row id={id} />}
        </WindowedList>
      </Section>
    </div>
  </div>
);

export default FleetList;
