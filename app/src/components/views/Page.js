import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE, useIsLargeText } from "../../theme.js";
import { useScrollToWarnings } from "../common/useScrollToWarnings.js";
import Banners from "./Banners.js";
import Frame from "./Frame.js";

/** A `Frame` whose middle scrolls, led by its `banners`. Large text needs the head's room too. */
const Page = ({ head, banners = [], contentStyle, scrolling, children, ...frame }) => {
  const scroller = useScrollToWarnings(banners);
  const isLargeText = useIsLargeText();
  return (
    <Frame head={!isLargeText && head} {...frame}>
      <ScrollView
        {...scrolling}
        ref={scroller}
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
