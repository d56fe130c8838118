import { Fragment } from "react";
import { useWords } from "../components/common/useWords.js";
import { useDocuments } from "../components/documents/useDocuments.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import ProgressBar from "../components/ui/ProgressBar.js";
import StatusText from "../components/ui/StatusText.js";
import TileRow from "../components/ui/TileRow.js";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";

const PROGRESS = {
  saved: { icon: "check-circle", color: "good" },
  running: { icon: "downloading" },
  failed: { isError: true },
  absent: { icon: "download" },
};

const DocumentsScreen = ({ job }) => {
  const { documents: words, job: jobWords, retry, dayAndTime } = useWords();
  const { state, actions } = useDocuments(job);
  return (
    <Page
      head={<Header title={words.title} onBack={actions.back} />}
      notices={state.notices}
      banners={state.banners}
    >
      {state.rows.length === 0 && (
        <Placeholder icon="description" text={jobWords.noWaybill} hint={words.emptyHint} />
      )}
      {state.rows.map(({ waybill, isReplaced, progress, share }) => (
        <Fragment key={waybill.id}>
          <TileRow
            icon="description"
            title={words.version(waybill)}
            onPress={() => actions.open(waybill)}
          >
            <AppText type="secondary" color="muted">
              {words.issued(dayAndTime(waybill.issuedAt))}
            </AppText>
            {isReplaced && <StatusText icon="history" text={words.replaced} />}
            <StatusText {...PROGRESS[progress]} text={words.progress[progress]} />
            {progress === "running" && <ProgressBar label={words.progress.running} share={share} />}
          </TileRow>
          {progress === "failed" && (
            <Button label={retry} look="outline" onPress={() => actions.retry(waybill)} />
          )}
        </Fragment>
      ))}
    </Page>
  );
};

export default DocumentsScreen;
