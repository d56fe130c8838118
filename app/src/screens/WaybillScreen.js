import { StyleSheet, View } from "react-native";
import { useWords } from "../components/common/useWords.js";
import { useWaybill } from "../components/documents/useWaybill.js";
import WaybillViewer from "../components/viewer/WaybillViewer";
import Frame from "../components/views/Frame.js";
import Header from "../components/views/Header.js";
import Notices from "../components/views/Notices.js";
import Placeholder from "../components/views/Placeholder.js";

const WaybillScreen = ({ job, route }) => {
  const { documents: words } = useWords();
  const { state, actions } = useWaybill(job, route.params.waybill);
  const { waybill, file, failure } = state;
  return (
    <Frame
      head={<Header title={words.version(waybill)} onBack={actions.back} />}
      notices={state.notices}
      isCrowded
    >
      <Notices notices={state.warnings} />
      <View style={styles.sheet}>
        {file && !failure ? (
          <WaybillViewer file={file} mimeType={waybill.mimeType} onTrouble={actions.report} />
        ) : (
          <Placeholder {...failure} />
        )}
      </View>
    </Frame>
  );
};

const styles = StyleSheet.create({ sheet: { flex: 1 } });

export default WaybillScreen;
