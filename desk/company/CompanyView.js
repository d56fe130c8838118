import { useAccess } from "../store/access.js";
import { api } from "../store/api.js";
import DialogButton from "../ui/DialogButton.js";
import Facts from "../ui/Facts.js";
import Loaded from "../ui/Loaded.js";
import Section from "../ui/Section.js";
import { useWords } from "../words/useWords.js";
import CompanyDialog, { PERIODS } from "./CompanyDialog.js";
import Keys from "./Keys.js";

// The server learns from a finished leg in its own time, and says nothing when it has.
const EACH_MINUTE = { pollingInterval: 60_000 };

const Settings = () => {
  const { company: words, desk, fleet, form, country } = useWords();
  const { data: company } = api.useCompanyQuery();
  const edit = (
    <DialogButton dialog={CompanyDialog} needs="owner" company={company}>
      {form.edit}
    </DialogButton>
  );
  const period = (days) => (days === null ? words.forEver : words.days(days));
  return (
    <Section title={desk.views.company} heading="h2" action={edit}>
      <p className="muted">{words.purpose}</p>
      <Facts
        facts={[
          [fleet.name, company.name],
          [fleet.phone, company.phone ?? words.noPhone],
          [words.country, company.country ? country(company.country) : words.noCountry],
          ...PERIODS.map((name) => [words[name].label, period(company[name])]),
        ]}
      />
    </Section>
  );
};

const Accuracy = () => {
  const { accuracy: words, span } = useWords();
  const accuracy = api.useAccuracyQuery(undefined, EACH_MINUTE);
  const { legs, medianErrorPercent: percent, medianErrorSeconds } = accuracy.data ?? {};
  return (
    <Section title={words.title} heading="h2">
      <Loaded queries={[accuracy]}>
        <p>
          {legs && percent !== null
            ? words.typical(legs, span(medianErrorSeconds), percent)
            : words.noDrives}
        </p>
      </Loaded>
    </Section>
  );
};

const CompanyView = () => (
  <div className="scrolls">
    <div className="pane narrow sections">
      <Settings />
      <Accuracy />
      {useAccess("owner") && <Keys />}
    </div>
  </div>
);

export default CompanyView;
