import { LIMITS, WAYBILL_EXTENSIONS } from "@tow/rules";
import Field from "../ui/Field.js";
import Form from "../ui/Form.js";
import Loaded from "../ui/Loaded.js";
import Section from "../ui/Section.js";
import { api, useChange } from "../store/api.js";
import { formatTime } from "../time.js";

const ACCEPTED = `PDF, PNG or JPEG, up to ${LIMITS.waybillBytes / 1024 ** 2} MB.`;
const KEEP_DOWNLOAD_MS = 60_000;

const save = (file, name) => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
};

const Version = ({ job, waybill: { id, version, issuedAt, mimeType }, isNewest, now }) => {
  const fetchWaybill = useChange("fetchWaybill");
  const download = async () =>
    save(
      await fetchWaybill({ id }),
      `${job.reference} waybill ${version}.${WAYBILL_EXTENSIONS[mimeType]}`,
    );
  return (
    <li>
      <Form className="line" submitLabel="Download" look="quiet" onSubmit={download}>
        <p>
          <strong>Version {version}</strong>{" "}
          <small className="muted">
            {isNewest ? "Current" : "Replaced"}, {formatTime(issuedAt, now)}
          </small>
        </p>
      </Form>
    </li>
  );
};

const Waybills = ({ job, now }) => {
  const waybills = api.useWaybillsQuery(job.id);
  const addWaybill = useChange("addWaybill");

  const upload = async ({ file }, { idempotencyKey, form }) => {
    if (!(file.type in WAYBILL_EXTENSIONS) || file.size === 0 || file.size > LIMITS.waybillBytes) {
      throw new Error(`That file cannot be a waybill. Choose a ${ACCEPTED}`);
    }
    await addWaybill({ id: job.id, body: file, idempotencyKey });
    form.reset();
  };

  return (
    <Section title="Waybills">
      <Loaded queries={[waybills]}>
        {waybills.data?.length === 0 && <p className="muted">No waybill yet.</p>}
        <ul className="stack">
          {waybills.data?.map((waybill, index) => (
            <Version key={waybill.id} job={job} waybill={waybill} isNewest={!index} now={now} />
          ))}
        </ul>
      </Loaded>
      <Form submitLabel="Upload" look="outlined" onSubmit={upload}>
        <Field
          label="Waybill file"
          name="file"
          type="file"
          accept={Object.keys(WAYBILL_EXTENSIONS).join()}
          hint={ACCEPTED}
        />
      </Form>
    </Section>
  );
};

export default Waybills;
