import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE, TARGET } from "../../theme.js";
import { WORDS } from "../../words.js";
import Card from "./Card.js";
import Chip from "./Chip.js";
import Glyph from "./Glyph.js";
import Label from "./Label.js";
import Line from "./Line.js";
import TruckArt from "./TruckArt.js";

const TruckCard = ({ truck, isHeld, isBusy, onPress }) => {
  const type = WORDS.truckTypes[truck.type];
  const availability = isHeld ? WORDS.trucks.held : WORDS.trucks.free;
  const ink = isHeld ? "muted" : "good";
  return (
    <Card
      label={[WORDS.unit(truck), type, truck.plate, availability].join(", ")}
      disabled={isHeld}
      style={styles.card}
      onPress={onPress}
    >
      <TruckArt
        kind={truck.type}
        size={TARGET.button}
        color={isHeld ? "muted" : "brand"}
        behind={isHeld ? "ground" : "page"}
      />
      <View style={styles.words}>
        <Label type="strong" color={isHeld ? "muted" : "text"}>
          {WORDS.unit(truck)}
        </Label>
        <Line>
          <Label type="secondary" color="muted">
            {type}
          </Label>
          <Chip isPlate text={truck.plate} />
        </Line>
      </View>
      <View style={styles.availability}>
        {isBusy ? (
          <ActivityIndicator aria-hidden />
        ) : (
          <Glyph name={isHeld ? "lock" : "check-circle"} color={ink} />
        )}
        <Label type="tag" color={ink}>
          {availability}
        </Label>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: SPACE.s },
  words: { flex: 1, gap: SPACE.xs },
  availability: { alignItems: "center" },
});

export default TruckCard;
