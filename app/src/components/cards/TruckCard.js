import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE, TARGET } from "../../theme.js";
import { WORDS } from "../../words.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";
import Chip from "../ui/Chip.js";
import Icon from "../ui/Icon.js";
import Row from "../ui/Row.js";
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
        <AppText type="strong" color={isHeld ? "muted" : "text"}>
          {WORDS.unit(truck)}
        </AppText>
        <Row>
          <AppText type="secondary" color="muted">
            {type}
          </AppText>
          <Chip isPlate text={truck.plate} />
        </Row>
      </View>
      <View style={styles.availability}>
        {isBusy ? (
          <ActivityIndicator aria-hidden />
        ) : (
          <Icon name={isHeld ? "lock" : "check-circle"} color={ink} />
        )}
        <AppText type="tag" color={ink}>
          {availability}
        </AppText>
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
