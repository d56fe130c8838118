import { shallowEqual, useSelector } from "react-redux";
import { serverNow } from "../clock.js";
import { selectTruckIds } from "../store/selectors.js";
import ConfirmButton from "../ui/ConfirmButton.js";
import DialogButton from "../ui/DialogButton.js";
import State from "../ui/State.js";
import { useWords } from "../words/useWords.js";
import FleetList from "./FleetList.js";
import { EditTruckDialog, NewTruckDialog } from "./TruckDialogs.js";

const TruckRow = ({ id }) => {
  const { trucks: words, form, time, truckType } = useWords();
  const truck = useSelector((state) => state.trucks[id]);
  const { unitNumber, plate, type, active, attachedDriverId, attachedAt } = truck;
  const holder = useSelector((state) => state.drivers[attachedDriverId]?.displayName);
  const use = holder ? words.heldBy(holder, time(attachedAt, serverNow())) : words.available;
  const confirming = ({ title, ...rest }) => ({ ...rest, title: title(unitNumber) });

  return (
    <div className="row spread">
      <div className="grows">
        <p className="row">
          <strong>{unitNumber}</strong> <span className="plate">{plate}</span>{" "}
          {!active && <State of="outOfService" />}
        </p>
        <small className="muted">{active ? `${truckType[type]} · ${use}` : truckType[type]}</small>
      </div>
      <div className="row">
        {attachedDriverId ? (
          <ConfirmButton {...confirming(words.release)} change="releaseTruck" call={{ id }} />
        ) : (
          <ConfirmButton
            {...confirming(active ? words.withdraw : words.restore)}
            change="changeTruck"
            call={{ id, body: { active: !active } }}
          />
        )}
        <DialogButton dialog={EditTruckDialog} truck={truck}>
          {form.edit}
        </DialogButton>
      </div>
    </div>
  );
};

const TrucksView = () => {
  const words = useWords();
  return (
    <FleetList
      title={words.desk.views.trucks}
      words={words.trucks}
      newDialog={NewTruckDialog}
      ids={useSelector(selectTruckIds, shallowEqual)}
      Row={TruckRow}
    />
  );
};

export default TrucksView;
