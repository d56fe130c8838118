import Banner from "../../cards/Banner.js";
import Button from "../../cards/Button.js";
import Label from "../../cards/Label.js";
import Remark from "../../cards/Remark.js";
import Dialog from "../Dialog.js";

/** One sentence, `choices` (props for a Button each), and a text-only way out. */
const QuestionDialog = ({ title, text, warning, error, choices = [], closeLabel, onClose }) => (
  <Dialog
    title={title}
    onClose={onClose}
    buttons={
      <>
        {choices.map((choice) => (
          <Button key={choice.label} {...choice} />
        ))}
        <Button label={closeLabel} look="plain" onPress={onClose} />
      </>
    }
  >
    <Label>{text}</Label>
    {warning && <Banner text={warning} />}
    <Remark isError text={error} />
  </Dialog>
);

export default QuestionDialog;
