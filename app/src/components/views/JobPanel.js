import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { SPACE, TARGET } from "../../theme.js";
import { useScrollToWarnings } from "../common/useScrollToWarnings.js";
import Banners from "./Banners.js";

// `peek` is how much of the details shows: their first row, or enough to say that the panel scrolls.
const ROOMY = { gap: SPACE.s, peek: TARGET.least };
const TIGHT = { gap: SPACE.xs, peek: SPACE.xl };
const ROOMY_FROM_HEIGHT = 760;

/** The panel under the map. It claims the room to show its `glance` whole; `children` scroll. */
const JobPanel = ({ status, banners, glance, children }) => {
  const scroller = useRef(null);
  useScrollToWarnings(scroller, banners, status);
  const [glanceHeight, setGlanceHeight] = useState(null);
  const { gap, peek } = useWindowDimensions().height >= ROOMY_FROM_HEIGHT ? ROOMY : TIGHT;
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={{ flexBasis: glanceHeight ? glanceHeight + peek : "55%" }}
    >
      <View
        style={[styles.glance, { gap, paddingBottom: gap }]}
        onLayout={({ nativeEvent }) => setGlanceHeight(nativeEvent.layout.height)}
      >
        <Banners banners={banners} />
        {glance}
      </View>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  glance: { paddingHorizontal: SPACE.l },
});

export default JobPanel;
