import { stopsOf } from "@tow/rules";
import Facts from "../../ui/Facts.js";
import PhoneLink from "../../ui/PhoneLink.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";

const Trip = ({ job }) => {
  const words = useWords();
  const { contactName, contactPhone } = job;
  const contact = (contactName || contactPhone) && (
    <>
      {contactName} {contactPhone && <PhoneLink phone={contactPhone} />}
    </>
  );
  return (
    <Section title={words.job.trip}>
      <Facts
        facts={[
          ...stopsOf(job).map(({ kind, address }) => [words.stop[kind], address]),
          [words.fields.vehicleDesc, job.vehicleDesc],
          [words.job.contact, contact],
          [words.fields.notes, job.notes],
          [words.job.cancelledBecause, job.cancelReason],
        ]}
      />
    </Section>
  );
};

export default Trip;
