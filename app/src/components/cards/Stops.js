import { stopsOf } from "@tow/rules";
import { View } from "react-native";
import Stop from "./Stop.js";

const Stops = ({ job }) => (
  <View>
    {stopsOf(job).map((stop, index, { length }) => (
      <Stop key={stop.kind} stop={stop} hasConnector={index < length - 1} />
    ))}
  </View>
);

export default Stops;
