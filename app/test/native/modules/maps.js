import { Component } from "react";
import { View } from "react-native";
import { device } from "../device.js";

/** Android adds the map's own padding to a fit's, and throws when they leave no room. */
class MapView extends Component {
  fitToCoordinates(coordinates, { edgePadding }) {
    const taken = (...sides) =>
      sides.reduce((sum, side) => sum + edgePadding[side] + this.props.mapPadding[side], 0);
    const { width, height } = device.mapSize;
    const room = { width: width - taken("left", "right"), height: height - taken("top", "bottom") };
    if (room.width <= 0 || room.height <= 0) throw new Error("View size is too small");
    device.mapFit = { coordinates, room };
  }

  render() {
    return <View {...this.props} />;
  }
}

export const maps = { __esModule: true, default: MapView, Polyline: View, Marker: View };
