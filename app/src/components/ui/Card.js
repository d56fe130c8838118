import { BORDER, RADIUS, SPACE, TARGET, themed } from "../../theme.js";
import Tappable from "./Tappable.js";

/** A blue-outlined card that opens something; grey when it cannot be tapped. */
const Card = ({ style, ...props }) => {
  const styles = useStyles();
  return <Tappable style={[styles.card, props.disabled && styles.disabled, style]} {...props} />;
};

const useStyles = themed((colors) => ({
  card: {
    minHeight: TARGET.row,
    padding: SPACE.m,
    gap: SPACE.s,
    borderWidth: BORDER.card,
    borderColor: colors.brand,
    borderRadius: RADIUS.control,
  },
  disabled: { borderColor: colors.ground, backgroundColor: colors.ground },
}));

export default Card;
