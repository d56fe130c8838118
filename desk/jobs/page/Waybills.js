import { fileTypeFromBlob } from "file-type";
import { LIMITS, WAYBILL_EXTENSIONS } from "@tow/rules";
import { refusal } from "../../refusal.js";
import { useAccess } from "../../store/access.js";
import { api } from "../../store/api.js";
import { useChange } from "../../store/changes.js";
import { useNow } from "../../store/selectors.js";
import FileField from "../../ui/FileField.js";
import Form from "../../ui/Form.js";
import Loaded from "../../ui/Loaded.js";
import { saveFile } from "../../ui/saveFile.js";
import Section from "../../ui/Section.js";
import State from "../../ui/State.js";
import { useWords } from "../../words/useWords.js";

const FILE_FAULTS = ["unreadable", "unsupported_type", "too_large"];

// The browser goes by a file's name, and pictures are often saved under the wrong one.
const asItsOwnType = async (file) => {
  const found = await fileTypeFromBlob(file);
  return found?.mime in WAYBILL_EXTENSIONS ? file.slice(0, file.size, found.mime) : file;
};

const Version = ({ job, waybill: { id, version, issuedAt, mimeType, savedAt }, isNewest }) => {
  const { waybills: words, time } = useWords();
  const now = useNow();
  const fetchWaybill = useChange("fetchWaybill");
  const name = `${words.fileName(job.reference, version)}.${WAYBILL_EXTENSIONS[mimeType]}`;
  const download = async () => saveFile(await fetchWaybill({ id }), name);
  return (
    <li>
      <Form className="row" submitLabel={words.download} look="quiet" onSubmit={download}>
        <p className="grows">
          <strong>{words.version(version)}</strong>{" "}
          <small className="muted">
            {isNewest ? words.current : words.replaced}, {time(issuedAt, now)}{" "}
          </small>
          {(savedAt || isNewest) && <State of={savedAt ? "onPhone" : "undelivered"} />}
        </p>
      </Form>
    </li>
  );
};

const Waybills = ({ job }) => {
  const { waybills: words } = useWords();
  const waybills = api.useWaybillsQuery(job.id);
  const mayUpload = useAccess("dispatch");
  const addWaybill = useChange("addWaybill");

  const upload = async (values, { idempotencyKey, form }) => {
    try {
      const file = await asItsOwnType(values.file);
      if (!(file.type in WAYBILL_EXTENSIONS) || file.size === 0) throw refusal("unsupported_type");
      if (file.size > LIMITS.waybillBytes) throw refusal("too_large");
      await addWaybill({ id: job.id, body: file, idempotencyKey });
    } catch (refused) {
      throw FILE_FAULTS.includes(refused.code) ? { ...refused, field: "file" } : refused;
    }
    form.reset();
  };

  return (
    <Section title={words.title}>
      <Loaded queries={[waybills]}>
        {waybills.data?.length === 0 && <p className="muted">{words.none}</p>}
        <ul className="stack">
          {waybills.data?.map((waybill, index) => (
            <Version key={waybill.id} job={job} waybill={waybill} isNewest={!index} />
          ))}
        </ul>
      </Loaded>
      {mayUpload && (
        <Form submitLabel={words.upload} look="outlined" onSubmit={upload}>
          <FileField
            label={words.file}
            name="file"
            accept={Object.keys(WAYBILL_EXTENSIONS).join()}
            hint={words.accepted(LIMITS.waybillBytes / 1024 ** 2)}
          />
        </Form>
      )}
    </Section>
  );
};

export default Waybills;
