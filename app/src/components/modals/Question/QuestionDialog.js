import AppText from "../../ui/AppText.js";
import Banner from "../../ui/Banner.js";
import Button from "../../ui/Button.js";
import StatusText from "../../ui/StatusText.js";
import Dialog from "../Dialog.js";

/** One sentence, `choices` (props for a Button each), and a text-only way out. */
const QuestionDialog = ({
  title,
  text,
  warnings = [],
  error,
  choices = [],
  closeLabel,
  onClose,
  children,
}) => (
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
    <AppText>{text}</AppText>
    {children}
    {warnings.filter(Boolean).map((warning) => (
      <Banner key={warning} text={warning} />
    ))}
    <StatusText isError text={error} />
  </Dialog>
);

export default QuestionDialog;
