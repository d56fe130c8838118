import { useDispatch, useSelector } from "react-redux";
import { useChange } from "../../store/changes.js";
import { linkMade } from "../../store/shareLinks.js";
import ConfirmButton from "../../ui/ConfirmButton.js";
import Field from "../../ui/Field.js";
import Form from "../../ui/Form.js";
import Section from "../../ui/Section.js";
import { useWords } from "../../words/useWords.js";

const copyToClipboard = async (text) => {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
};

const ShareLink = ({ job }) => {
  const { share: words } = useWords();
  const dispatch = useDispatch();
  const shareJob = useChange("shareJob");
  const { link, news = "purpose" } = useSelector((state) => state.shareLinks[job.id]) ?? {};

  const copy = async (_, { idempotencyKey }) => {
    const { path } = await shareJob({ id: job.id, idempotencyKey });
    const made = new URL(path, window.location.origin).href;
    dispatch(linkMade({ jobId: job.id, link: made, isCopied: await copyToClipboard(made) }));
  };

  return (
    <Section title={words.title}>
      <p role="status" className="muted">
        {words.news[news]}
      </p>
      {link && (
        <Field label={words.link} readOnly value={link} onFocus={({ target }) => target.select()} />
      )}
      <div className="row">
        {!job.endedAt && <Form submitLabel={words.copy} look="outlined" onSubmit={copy} />}
        <ConfirmButton
          isDanger
          label={words.revoke}
          title={words.revoke}
          effect={words.revokeWarning(job.reference)}
          change="revokeShares"
          call={{ id: job.id }}
        />
      </div>
    </Section>
  );
};

export default ShareLink;
