import { shallowEqual, useSelector } from "react-redux";
import { selectDriverIds } from "../store/selectors.js";
import ConfirmButton from "../ui/ConfirmButton.js";
import DialogButton from "../ui/DialogButton.js";
import { useWords } from "../words/useWords.js";
import { EditDriverDialog, NewDriverDialog, PasswordDialog } from "./DriverDialogs.js";
import DriverLine from "./DriverLine.js";
import FleetList from "./FleetList.js";

const DriverRow = ({ id }) => {
  const { drivers: words, form } = useWords();
  const driver = useSelector((state) => state.drivers[id]);
  const { displayName, active, onDuty, activeJobId, appVersion } = driver;
  const reference = useSelector((state) => state.jobs[activeJobId]?.reference);
  const confirming = ({ label, title, effect }) => ({
    label,
    title: title(displayName),
    effect: reference ? `${effect} ${words.keepsJob(reference)}` : effect,
  });

  return (
    <DriverLine id={id} note={appVersion && words.appVersion(appVersion)}>
      <div className="row">
        {onDuty && <ConfirmButton {...confirming(words.endDuty)} change="endDuty" call={{ id }} />}
        <DialogButton dialog={EditDriverDialog} driver={driver}>
          {form.edit}
        </DialogButton>
        <DialogButton dialog={PasswordDialog} driver={driver}>
          {words.reset}
        </DialogButton>
        <ConfirmButton
          {...confirming(active ? words.disable : words.enable)}
          isDanger={active}
          change="changeDriver"
          call={{ id, body: { active: !active } }}
        />
      </div>
    </DriverLine>
  );
};

const DriversView = () => {
  const words = useWords();
  return (
    <FleetList
      title={words.desk.views.drivers}
      words={words.drivers}
      newDialog={NewDriverDialog}
      ids={useSelector(selectDriverIds, shallowEqual)}
      Row={DriverRow}
    />
  );
};

export default DriversView;
