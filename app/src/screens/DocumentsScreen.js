import { Fragment } from "react";
import { useDocuments } from "../components/documents/useDocuments.js";
import AppText from "../components/ui/AppText.js";
import Button from "../components/ui/Button.js";
import StatusText from "../components/ui/StatusText.js";
import TileRow from "../components/ui/TileRow.js";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";
import { dayAndTime } from "../times.js";
import { WORDS } from "../words.js";

const words = WORDS.documents;

const PROGRESS = {
  saved: { icon: "check-circle", color: "good", text: words.saved },
  running: { icon: "downloading", text: words.downloading },
  failed: { isError: true, text: words.failed },
  absent: { icon: "download", text: words.notSaved },
};

const DocumentsScreen = ({ job }) => {
  const { state, actions } = useDocuments(job);
  return (
    <Page head={<Header title={words.title} onBack={actions.back} />} banners={state.banners}>
      {state.rows.length === 0 && (
        <Placeholder icon="description" text={WORDS.job.noWaybill} hint={words.emptyHint} />
      )}
      {state.rows.map(({ waybill, isReplaced, progress }) => (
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
            <StatusText {...PROGRESS[progress]} />
          </TileRow>
          {progress === "failed" && (
            <Button label={WORDS.retry} look="outline" onPress={() => actions.retry(waybill)} />
          )}
        </Fragment>
      ))}
    </Page>
  );
};

export default DocumentsScreen;
