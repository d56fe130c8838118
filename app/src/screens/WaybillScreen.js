import { useWaybill } from "../components/documents/useWaybill.js";
import WaybillViewer from "../components/viewer/WaybillViewer";
import Header from "../components/views/Header.js";
import Page from "../components/views/Page.js";
import Placeholder from "../components/views/Placeholder.js";
import { WORDS } from "../words.js";

const words = WORDS.documents;

const WaybillScreen = ({ job, route }) => {
  const { state, actions } = useWaybill(job, route.params.waybillId);
  const { waybill, file, hasFailed } = state;
  const { openElsewhere } = actions;
  return (
    <Page isFixed head={<Header title={words.version(waybill)} onBack={actions.back} />}>
      {file ? (
        <WaybillViewer file={file} mimeType={waybill.mimeType} onFail={actions.fail} />
      ) : (
        <Placeholder
          icon="broken-image"
          text={hasFailed && words.cannotShow}
          hint={!openElsewhere && words.askAgain}
          action={openElsewhere && { label: words.openElsewhere, onPress: openElsewhere }}
        />
      )}
    </Page>
  );
};

export default WaybillScreen;
