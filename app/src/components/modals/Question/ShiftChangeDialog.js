import { ActivityIndicator } from "react-native";
import { useColors } from "../../../theme.js";
import { useHasJustChanged } from "../../common/useHasJustChanged.js";
import { useWords } from "../../common/useWords.js";
import AppText from "../../ui/AppText.js";
import Banner from "../../ui/Banner.js";
import QuestionDialog from "./QuestionDialog.js";

/** The last driver's work on its way to dispatch. It closes by itself once that has gone. */
const ShiftChangeDialog = ({ shiftChange: { name, blockedBy }, unsent, onErase, onClose }) => {
  const { shiftChange: words } = useWords();
  const { brand } = useColors();
  // Erase comes by itself, about where Go back was.
  const disabled = useHasJustChanged(blockedBy ?? "nothing");
  return (
    <QuestionDialog
      title={words.title}
      text={unsent.total > 0 ? words.left(name, unsent) : words.finishing(name)}
      choices={onErase ? [{ label: words.erase, look: "danger", disabled, onPress: onErase }] : []}
      closeLabel={words.backOut}
      onClose={onClose}
    >
      {!blockedBy && <ActivityIndicator aria-hidden size="large" color={brand} />}
      <AppText role="status" type="secondary">
        {blockedBy ? words.blocked[blockedBy](name) : words.sending}
      </AppText>
      {onErase && <Banner text={words.loss(name, unsent)} />}
    </QuestionDialog>
  );
};

export default ShiftChangeDialog;
