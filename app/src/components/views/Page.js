import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE, useIsLargeText } from "../../theme.js";
import { useScrollToWarnings } from "../common/useScrollToWarnings.js";
import Banners from "./Banners.js";
import Frame from "./Frame.js";

/**
 * A `Frame` whose middle scrolls, led by its `banners`, and back to its top when `news` changes.
 * Large text needs the head's room too.
 */
const Page = ({ head, banners = [], news, contentStyle, scroller, children, ...frame }) => {
  const own = useRef(null);
  const ref = scroller ?? own;
  useScrollToWarnings(ref, banners, news);
  const isLargeText = useIsLargeText();
  return (
    <Frame head={!isLargeText && head} {...frame}>
      <ScrollView
        ref={ref}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.filling}
      >
        {isLargeText && head}
        <View style={[styles.filling, styles.content, contentStyle]}>
          <Banners banners={banners} />
          {children}
        </View>
      </ScrollView>
    </Frame>
  );
};

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  filling: { flexGrow: 1 },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
});

export default Page;
