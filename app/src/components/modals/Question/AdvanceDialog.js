import { DETAILS } from "@tow/rules";
import { useWords } from "../../common/useWords.js";
import Field from "../../ui/Field.js";
import QuestionDialog from "./QuestionDialog.js";

const LONGEST_NAME = DETAILS.find(({ field }) => field === "receivedBy").limit;

/** Its warnings never block the step. `form` is from `useAdvance`. */
const AdvanceDialog = ({ job, form, lacksWaybill }) => {
  const { job: words, receivedBy } = useWords();
  const { next, wrongPlace, isDelivery } = form;
  if (!form.isAsking) return null;
  return (
    <QuestionDialog
      title={words.confirmTitle(next)}
      text={words.confirmText(job, next)}
      warnings={[
        lacksWaybill && isDelivery && words.noWaybill,
        wrongPlace && words.farFromStop(wrongPlace.kind, wrongPlace.metres),
      ]}
      error={form.error}
      choices={[{ label: words.confirm, size: "main", onPress: form.confirm }]}
      closeLabel={words.notYet}
      isTyping={form.isTyping}
      onClose={form.close}
    >
      {isDelivery && (
        <Field
          label={receivedBy}
          placeholder={words.optional}
          value={form.receivedBy}
          maxLength={LONGEST_NAME}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onFocus={form.startTyping}
          onChangeText={form.setReceivedBy}
        />
      )}
    </QuestionDialog>
  );
};

export default AdvanceDialog;
