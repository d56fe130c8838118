import { View } from "react-native";
import { RADIUS, SPACE, themed, useIsLargeText } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Tappable from "../ui/Tappable.js";

/** Asks about a step that the truck's movements say was forgotten. */
const Reminder = ({ reminder, onPress }) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const question = useWords().job.reminder(reminder);
  return (
    <View role="alert">
      <Tappable label={question} style={styles.reminder} onPress={onPress}>
        {!isLargeText && <Icon name="notifications-active" color="onWarning" />}
        <AppText type="strong" color="onWarning" center>
          {question}
        </AppText>
      </Tappable>
    </View>
  );
};

const useStyles = themed((colors) => ({
  reminder: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control,
    backgroundColor: colors.warning,
  },
}));

export default Reminder;
