import { useWords } from "../../common/useWords.js";
import QuestionDialog from "./QuestionDialog.js";

/** Its warnings never block the step. `form` is from `useAdvance`. */
const AdvanceDialog = ({ job, form, lacksWaybill }) => {
  const { job: words } = useWords();
  const { next, wrongPlace } = form;
  if (!form.isAsking) return null;
  return (
    <QuestionDialog
      title={words.confirmTitle(next)}
      text={words.confirmText(job, next)}
      warnings={[
        wrongPlace && words.farFromStop(wrongPlace.kind, wrongPlace.metres),
        lacksWaybill && next === "delivered" && words.noWaybill,
      ]}
      error={form.error}
      choices={[{ label: words.confirm, size: "main", onPress: form.confirm }]}
      closeLabel={words.notYet}
      onClose={form.close}
    />
  );
};

export default AdvanceDialog;
