import { View } from "react-native";

import { widthInEms } from "../../modules/drawing/index.js";
import { useTheme } from "../context/ThemeContext.jsx";
import Banner from "./Banner.jsx";
import Text from "./Text.jsx";
import useStyles from "./TitleBar.styles.js";

const SHORT_NOTICE_EMS = 6.1;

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
  const heading =
    typeof title === "string" ? (
      <Text role="heading" aria-level={1} variant={large ? "title" : "heading"} numberOfLines={1}>
        {title}
      </Text>
    ) : (
      title
    );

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
