import { ActivityIndicator, StyleSheet, View } from "react-native";
import { SPACE, TARGET, useIsLargeText } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Card from "../ui/Card.js";
import Chip from "../ui/Chip.js";
import Icon from "../ui/Icon.js";
import Row from "../ui/Row.js";
import TruckArt from "./TruckArt.js";

const TruckCard = ({ truck, isHeld, isBusy, onPress }) => {
  const words = useWords();
  const isLargeText = useIsLargeText();
  const type = words.truckType[truck.type];
  const availability = isHeld ? words.trucks.held : words.trucks.free;
  const ink = isHeld ? "muted" : "good";
  return (
    <Card
      label={[words.unit(truck), type, truck.plate, availability].join(", ")}
      disabled={isHeld}
      style={[styles.card, !isLargeText && styles.sideBySide]}
      onPress={onPress}
    >
      {!isLargeText && (
        <TruckArt
          kind={truck.type}
          size={TARGET.button}
          color={isHeld ? "muted" : "brand"}
          behind={isHeld ? "ground" : "page"}
        />
      )}
      <View style={styles.words}>
        <AppText type="strong" color={isHeld ? "muted" : "text"}>
          {words.unit(truck)}
        </AppText>
        <Row>
          <AppText type="secondary" color="muted">
            {type}
          </AppText>
          <Chip isPlate text={truck.plate} />
        </Row>
      </View>
      <View style={[styles.availability, isLargeText && styles.inLine]}>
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
  card: { padding: SPACE.s },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  words: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  availability: { alignItems: "center" },
  inLine: { flexDirection: "row", gap: SPACE.xs },
});

export default TruckCard;
