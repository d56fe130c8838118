import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "../../theme.js";
import { useScrollToWarnings } from "../common/useScrollToWarnings.js";
import Banners from "./Banners.js";

// Enough of the details shows to say that the panel scrolls.
const PEEK = SPACE.xl;

/** The panel under the map. It claims the room to show its `glance` whole; `children` scroll. */
const JobPanel = ({ status, banners, glance, children }) => {
  const scroller = useScrollToWarnings(banners, status);
  const [glanceHeight, setGlanceHeight] = useState(null);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      style={{ flexBasis: glanceHeight ? glanceHeight + PEEK : "55%" }}
    >
      <View
        style={styles.glance}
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
  glance: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingBottom: SPACE.xs },
});

export default JobPanel;
