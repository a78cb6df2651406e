import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { widthInEms } from "../../modules/drawing/index.js";
import { useTheme } from "../context/ThemeContext.jsx";
import Banner from "./Banner.jsx";
import Text, { MAX_SYSTEM_SCALE } from "./Text.jsx";
import useStyles from "./TitleBar.styles.js";

const SHORT_NOTICE_EMS = 6.1;

/** A title that is too long for one line takes two, in smaller type. */
function Title({ large, children }) {
  const { type } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [wrappedAt, setWrappedAt] = useState(null);
  const [usual, smaller] = large ? ["title", "heading"] : ["heading", "strong"];
  const line = type[usual].lineHeight * Math.min(fontScale, MAX_SYSTEM_SCALE);
  const setting = `${width} ${line} ${children}`;
  return (
    <Text
      key={setting}
      role="heading"
      aria-level={1}
      variant={wrappedAt === setting ? smaller : usual}
      numberOfLines={2}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 1.5 * line && setWrappedAt(setting)
      }
    >
      {children}
    </Text>
  );
}

/**
 * The bar atop a screen or sheet, which also shows the app's `notice` and `problems`.
 * `title` is text, or an element to stand in its place; `children` are the bar's buttons.
 * A bar with `pinned` buttons as well is full on a phone, where a long notice displaces the others.
 */
export default function TitleBar({
  ref,
  title,
  large,
  indented,
  leading,
  pinned,
  notice,
  problems,
  children,
}) {
  const styles = useStyles();
  const { wide } = useTheme();
  const needsRoom = pinned && !wide && widthInEms(notice?.text ?? "") > SHORT_NOTICE_EMS;
  const heading = typeof title === "string" ? <Title large={large}>{title}</Title> : title;

  return (
    <View>
      <View
        ref={ref}
        testID="title-bar"
        tabIndex={ref && -1}
        style={[styles.bar, large && styles.large, indented && styles.indented]}
      >
        {leading}
        <View style={[styles.title, !leading && styles.first]}>
          <View style={notice && styles.covered}>{heading}</View>
          <View role="status" style={styles.notice}>
            {notice && (
              <Text variant="control" tone="accent" numberOfLines={2}>
                {notice.text}
              </Text>
            )}
          </View>
        </View>
        {!needsRoom && children}
        {pinned}
      </View>
      {problems.map(({ text, action, dismiss }) => (
        <Banner
          key={text}
          kind="problem"
          text={text}
          action={action}
          onDismiss={dismiss}
          style={styles.problem}
        />
      ))}
    </View>
  );
}
