import { stopsOf } from "@tow/rules";
import { View } from "react-native";
import Stop from "./Stop.js";

const Stops = ({ job }) => {
  const [pickup, dropoff] = stopsOf(job);
  return (
    <View>
      <Stop stop={pickup} hasConnector />
      <Stop stop={dropoff} />
    </View>
  );
};

export default Stops;
