import { View } from "react-native";
import { BORDER, SPACE, TARGET, themed } from "../../theme.js";
import { WORDS } from "../../words.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import RoundButton from "../ui/RoundButton.js";
import Tappable from "../ui/Tappable.js";

export const JobShortcuts = ({ unread, onNavigate, onComments, onDocuments }) => (
  <View style={useStyles().shortcuts}>
    {onNavigate && (
      <RoundButton label={WORDS.job.navigate} icon="navigation" onPress={onNavigate} />
    )}
    <RoundButton label={WORDS.comments.title} icon="chat" unread={unread} onPress={onComments} />
    <RoundButton label={WORDS.documents.title} icon="description" onPress={onDocuments} />
  </View>
);

export const CancelRow = ({ onPress }) => (
  <Tappable style={useStyles().cancel} onPress={onPress}>
    <Icon name="highlight-off" color="danger" />
    <AppText color="danger">{WORDS.job.cancelRequest}</AppText>
  </Tappable>
);

const useStyles = themed((colors) => ({
  shortcuts: { flexDirection: "row", gap: SPACE.s },
  cancel: {
    minHeight: TARGET.main,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    marginHorizontal: -SPACE.l,
    paddingHorizontal: SPACE.l,
    borderTopWidth: BORDER.band,
    borderColor: colors.bubble,
  },
}));
