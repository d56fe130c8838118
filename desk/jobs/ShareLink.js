import { useState } from "react";
import Field from "../ui/Field.js";
import Form from "../ui/Form.js";
import Section from "../ui/Section.js";
import { useChange } from "../store/api.js";

const PURPOSE = "Shows the truck and its estimate to whoever has the link, while the job lasts.";

const ShareLink = ({ job }) => {
  const shareJob = useChange("shareJob");
  const revokeShares = useChange("revokeShares");
  const [{ link, news }, setOutcome] = useState({ news: PURPOSE });

  // Always a fresh link: another dispatcher may have revoked the last one.
  const copy = async (_, { idempotencyKey }) => {
    const { path } = await shareJob({ id: job.id, idempotencyKey });
    const made = new URL(path, window.location.origin).href;
    try {
      await navigator.clipboard.writeText(made);
      setOutcome({ link: made, news: "Link copied." });
    } catch {
      setOutcome({ link: made, news: "This browser would not copy it. Copy the link below." });
    }
  };

  const revoke = async () => {
    await revokeShares({ id: job.id });
    setOutcome({ news: "Every link to this job is revoked." });
  };

  return (
    <Section title="Customer's link">
      <p role="status" className="muted">
        {news}
      </p>
      {link && (
        <Field label="Link" readOnly value={link} onFocus={({ target }) => target.select()} />
      )}
      <div className="row">
        {!job.endedAt && <Form submitLabel="Copy link" look="outlined" onSubmit={copy} />}
        <Form submitLabel="Revoke links" look="danger" onSubmit={revoke} />
      </div>
    </Section>
  );
};

export default ShareLink;
