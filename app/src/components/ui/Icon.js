import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { ICON, useColors } from "../../theme.js";

/** An icon, hidden from screen readers: there is always a word beside it. */
const Icon = ({ name, size = ICON.medium, color = "brand" }) => (
  <MaterialIcons aria-hidden name={name} size={size} color={useColors()[color]} />
);

export default Icon;
