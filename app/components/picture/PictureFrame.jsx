import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { say, t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useUnits } from "../../hooks/useUnits.js";
import Icon from "../Icon.jsx";
import PixelView from "../PixelView.jsx";
import Text from "../Text.jsx";
import useStyles from "./picture.styles.js";

export function Tag({ style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, style]}>
      <Text variant="caption" numberOfLines={1}>
        {children}
      </Text>
    </View>
  );
}

/** A picture in the largest square that fits. `children(side)` lie over it. */
export default function PictureFrame({ picture, title, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const units = useUnits();
  const [side, setSide] = useState(0);
  const heading = picture?.impliedEye ? t("picture:impliedEye") : title;
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.floor(Math.min(layout.width, layout.height)))
      }
    >
      <View style={[styles.frame, { width: side, height: side }]}>
        {!picture && <ActivityIndicator aria-label={t("picture:making")} color={colors.muted} />}
        {picture?.kind === "none" && (
          <>
            <Icon name="eye-off-outline" tone="muted" />
            <Text variant="strong">{t("picture:none")}</Text>
          </>
        )}
        {picture?.pixels && (
          <>
            <View
              accessible
              role="img"
              aria-label={say(picture.note, units)}
              aria-busy={!picture.isFinal}
              testID="picture"
              style={styles.cover}
            >
              <PixelView pixels={picture.pixels} style={styles.cover} testID="picture-pixels" />
            </View>
            {heading && <Tag style={styles.title}>{heading}</Tag>}
            {children?.(side)}
          </>
        )}
      </View>
    </View>
  );
}
