import { StyleSheet } from "react-native";
import { ICON } from "../../theme.js";
import Icon from "./Icon.js";
import Tappable from "./Tappable.js";

const IconButton = ({ icon, color, style, ...props }) => (
  <Tappable style={[styles.centred, style]} {...props}>
    <Icon name={icon} size={ICON.large} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
});

export default IconButton;
