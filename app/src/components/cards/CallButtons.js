import Button from "../ui/Button.js";

/** A button for each of `calls`, worded by `labelOf(number)`. */
const CallButtons = ({ calls, labelOf }) =>
  calls.map(({ label, dial }, index) => (
    <Button
      key={index}
      label={labelOf(label)}
      icon="call"
      look="outline"
      size="small"
      onPress={dial}
    />
  ));

export default CallButtons;
