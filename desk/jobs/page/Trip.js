import { stopsOf } from "@tow/rules";
import { api } from "../../store/api.js";
import ConfirmButton from "../../ui/ConfirmButton.js";
import DialogButton from "../../ui/DialogButton.js";
import Facts from "../../ui/Facts.js";
import PhoneLink from "../../ui/PhoneLink.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";
import { describeDetails, factOf, PLAIN_DETAILS } from "../details.js";
import EditJobDialog from "../forms/EditJobDialog.js";

const CONTACT = ["contactName", "contactPhone"];
const LISTED = Object.keys(PLAIN_DETAILS).filter((it) => !["reference", ...CONTACT].includes(it));

const Trip = ({ job }) => {
  const words = useWords();
  const { data: log = [] } = api.useLogQuery(job.id);
  const { contactName, contactPhone, service, workedTo } = job;
  const contact = (contactName || contactPhone) && (
    <>
      {contactName} {contactPhone && <PhoneLink phone={contactPhone} />}
    </>
  );
  const hadContact = log.some(({ changes }) => CONTACT.some((field) => changes?.[field]?.old));
  const asDriverHad = describeDetails(workedTo ?? {}, words).map((fact) => fact.join(": "));

  return (
    <Section title={words.job.trip}>
      <Facts
        facts={[
          [words.job.service, service !== "tow" && words.service[service]],
          [words.job.firstPickup, job.firstPickup?.address],
          ...stopsOf(job).map(({ kind, address }) => [words.stop[kind], address]),
          [words.job.workedTo, asDriverHad.join("\n")],
          [words.job.contact, contact],
          ...LISTED.map((field) => factOf(job, field, words)),
          [words.job.cancelledBecause, job.cancelReason],
        ]}
      />
      <div className="row">
        {service !== "tow" && !job.endedAt && (
          <DialogButton dialog={EditJobDialog} job={job} asTow>
            {words.job.makeTow}
          </DialogButton>
        )}
        {(contact || hadContact) && (
          <ConfirmButton
            isDanger
            label={words.erase.label}
            title={words.erase.label}
            effect={words.erase.effect(job.reference)}
            change="eraseContact"
            call={{ id: job.id }}
          />
        )}
      </div>
    </Section>
  );
};

export default Trip;
