import AppText from "../../ui/AppText.js";
import Banner from "../../ui/Banner.js";
import Button from "../../ui/Button.js";
import StatusText from "../../ui/StatusText.js";
import Dialog from "../Dialog.js";

/** Any `warnings`, one sentence, `choices` (props for a Button each), and a text-only way out. */
const QuestionDialog = ({
  text,
  warnings = [],
  error,
  choices = [],
  closeLabel,
  onClose,
  children,
  ...dialog
}) => (
  <Dialog
    {...dialog}
    onClose={onClose}
    buttons={
      <>
        <StatusText isError text={error} />
        {choices.map((choice) => (
          <Button key={choice.label} {...choice} />
        ))}
        <Button label={closeLabel} look="plain" onPress={onClose} />
      </>
    }
  >
    {warnings.filter(Boolean).map((warning) => (
      <Banner key={warning} text={warning} />
    ))}
    <AppText>{text}</AppText>
    {children}
  </Dialog>
);

export default QuestionDialog;
