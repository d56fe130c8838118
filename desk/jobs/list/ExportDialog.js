import { serverNow } from "../../clock.js";
import { useChange } from "../../store/changes.js";
import Field from "../../ui/Field.js";
import FormDialog from "../../ui/FormDialog.js";
import { saveFile } from "../../ui/saveFile.js";
import SelectField from "../../ui/SelectField.js";
import { useWords } from "../../words/useWords.js";
import { dayOf, faultOfDays, LAST_DAY, localTimeZone } from "../../days.js";

const ExportDialog = ({ onClose }) => {
  const { list: words } = useWords();
  const exportJobs = useChange("exportJobs");
  const today = dayOf(serverNow());
  const firstOfMonth = today.replace(/\d\d$/, "01");

  const download = async ({ format, ...days }) => {
    const fault = faultOfDays(days);
    if (fault) throw fault;
    const file = await exportJobs({ format, query: { ...days, timeZone: localTimeZone() } });
    saveFile(file, `${words.exportFile(days)}.${format}`);
  };

  return (
    <FormDialog
      title={words.exportTitle}
      submitLabel={words.export}
      onSubmit={download}
      onClose={onClose}
    >
      <p>{words.exportHint}</p>
      <div className="pair">
        <Field
          label={words.from}
          name="from"
          type="date"
          max={LAST_DAY}
          defaultValue={firstOfMonth}
        />
        <Field label={words.to} name="to" type="date" max={LAST_DAY} defaultValue={today} />
      </div>
      <SelectField label={words.format} name="format" options={words.formats} />
    </FormDialog>
  );
};

export default ExportDialog;
