import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import SchemePreview from "../board/SchemePreview.jsx";
import Button from "../Button.jsx";
import Text from "../Text.jsx";
import useStyles from "./catalog.styles.js";

/** The way into the course: its main button opens the next lesson. */
export default function CourseCard({ scheme, title, detail, action, hasListButton = true, style }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { sizes, wide } = useTheme();
  const height = wide ? sizes.trigger + sizes.icon : sizes.trigger;
  const button = { compact: true, style: !wide && styles.courseButton };
  return (
    <View testID="course-card" style={[styles.course, style]}>
      <View style={styles.courseIntro}>
        <View style={styles.coursePicture}>
          <SchemePreview
            scheme={scheme}
            palette="dark"
            width={Math.round((4 * height) / 3)}
            height={height}
          />
        </View>
        <View style={styles.courseWords}>
          <Text variant="heading">{title}</Text>
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        </View>
      </View>
      <View style={styles.courseButtons}>
        {action && (
          <Button
            kind="primary"
            icon="play"
            label={action}
            {...button}
            onPress={() => navigation.navigate("lesson", { id: "next" })}
          />
        )}
        {hasListButton && (
          <Button
            label={t("catalog:course.all")}
            {...button}
            onPress={() => navigation.navigate("course")}
          />
        )}
      </View>
    </View>
  );
}
