import { View } from "react-native";
import { BORDER, SPACE, themed } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Chip from "../ui/Chip.js";
import Row from "../ui/Row.js";

const Figure = ({ name, value, details }) => (
  <View style={useStyles().figure}>
    <Chip text={name} />
    {value && <AppText type="strong">{value}</AppText>}
    {details.filter(Boolean).map((detail) => (
      <AppText key={detail} type="secondary" color="muted">
        {detail}
      </AppText>
    ))}
  </View>
);

/** What an offer is decided on: how far the pickup is, and how long the tow, if it is one. */
const OfferFigures = ({ eta, tow }) => {
  const styles = useStyles();
  const { offer: words, eta: etaWords, estimate, distance } = useWords();
  return (
    <Row style={styles.row}>
      <Figure
        name={words.timeToPickup}
        value={!eta.why && estimate(eta.seconds, eta.approximate)}
        details={
          eta.why
            ? [etaWords[eta.why]]
            : [
                eta.highSeconds && etaWords.range(eta),
                distance(eta.distanceM),
                eta.approximate && words.straightLine,
              ]
        }
      />
      {tow && (
        <Figure
          name={words.towLength}
          value={distance(tow.distanceM)}
          details={[tow.approximate && words.straightLine]}
        />
      )}
    </Row>
  );
};

const useStyles = themed((colors) => ({
  row: {
    alignItems: "flex-start",
    rowGap: SPACE.s,
    paddingTop: SPACE.s,
    borderTopWidth: BORDER.rule,
    borderColor: colors.rule,
  },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: "flex-start", gap: BORDER.tile },
}));

export default OfferFigures;
