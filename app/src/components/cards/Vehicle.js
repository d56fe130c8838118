import { StyleSheet, View } from "react-native";
import { SPACE } from "../../theme.js";
import { useWords } from "../common/useWords.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";

const Vehicle = ({ job: { vehicleDesc } }) => {
  const words = useWords();
  if (!vehicleDesc) return null;
  return (
    <View style={styles.row}>
      <Icon name="directions-car" />
      <AppText accessibilityHint={words.vehicle}>{vehicleDesc}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
});

export default Vehicle;
