import { View } from "react-native";
import { useColors } from "../../theme.js";

// Each shape is [left, top, width, height, radius, degrees, isCutOut] on a grid 100 wide.
const wheel = (left) => [
  [left - 3, 41, 24, 24, 12, 0, true],
  [left, 44, 18, 18, 9],
  [left + 6, 50, 6, 6, 3, 0, true],
];
const CAB = [
  [68, 16, 26, 37, 6],
  [84, 32, 16, 21, 4],
  [75, 21, 14, 11, 3, 0, true],
  [74, 10, 10, 4, 2],
];

const DRAWINGS = {
  flatbed: [
    [0, 30, 66, 7, 2, -9],
    [58, 14, 5, 14, 1, -9],
    [12, 42, 60, 11, 2],
    ...CAB,
    ...wheel(20),
    ...wheel(72),
  ],
  wheel_lift: [
    [14, 19, 46, 6, 3, 35],
    [16, 8, 3, 20, 1],
    [18, 35, 47, 18, 3],
    [0, 49, 20, 4, 2],
    [0, 42, 4, 10, 2],
    ...CAB,
    ...wheel(30),
    ...wheel(72),
  ],
  heavy: [
    [2, 11, 62, 9, 4, 20],
    [4, 4, 3, 18, 1],
    [1, 20, 9, 6, 3],
    [2, 31, 63, 22, 3],
    ...CAB,
    ...wheel(8),
    ...wheel(31),
    ...wheel(72),
  ],
  front: [
    [33, 0, 34, 7, 3],
    [17, 10, 66, 50, 11],
    [25, 18, 50, 21, 5, 0, true],
    [3, 24, 9, 17, 3],
    [88, 24, 9, 17, 3],
    [11, 45, 78, 27, 8],
    [18, 52, 12, 12, 6, 0, true],
    [70, 52, 12, 12, 6, 0, true],
    [37, 51, 26, 4, 2, 0, true],
    [37, 60, 26, 4, 2, 0, true],
    [7, 75, 86, 8, 4],
    [16, 80, 16, 15, 4],
    [68, 80, 16, 15, 4],
  ],
  above: [
    [30, 0, 40, 28, 10],
    [35, 8, 30, 8, 3, 0, true],
    [22, 14, 56, 4, 2],
    [27, 31, 46, 69, 3],
    [35, 38, 7, 55, 2, 0, true],
    [58, 38, 7, 55, 2, 0, true],
  ],
};

/** Our trucks: each type from the side, and one from the `front` and from `above`. */
const TruckArt = ({ kind, size, color = "brand", behind = "page" }) => {
  const colors = useColors();
  const shapes = DRAWINGS[kind];
  const unit = size / 100;
  const bottom = Math.max(...shapes.map(([, top, , height]) => top + height));
  return (
    <View aria-hidden style={{ width: size, height: bottom * unit }}>
      {shapes.map(([left, top, width, height, radius, degrees = 0, isCutOut], index) => (
        <View
          key={index}
          style={{
            position: "absolute",
            left: left * unit,
            top: top * unit,
            width: width * unit,
            height: height * unit,
            borderRadius: radius * unit,
            transform: [{ rotate: `${degrees}deg` }],
            backgroundColor: colors[isCutOut ? behind : color],
          }}
        />
      ))}
    </View>
  );
};

export default TruckArt;
