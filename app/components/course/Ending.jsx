import { useNavigation } from "@react-navigation/native";
import { ScrollView, View } from "react-native";

import { t } from "../../../modules/text/index.js";
import { useCourse } from "../../hooks/course/useCourse.js";
import Button from "../Button.jsx";
import Icon from "../Icon.jsx";
import Text from "../Text.jsx";
import useStyles from "./course.styles.js";

/** The page after a lesson or a round of practice. An `offer` is a button to put before the next lesson. */
export default function Ending({ title, detail, offer, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { next } = useCourse();
  const onward = next && {
    label: t("course:end.next", { title: next.title }),
    onPress: () => navigation.replace("lesson", { id: next.id }),
  };
  const list = { label: t("catalog:course.all"), onPress: () => navigation.popTo("course") };
  return (
    <View style={styles.ending}>
      <ScrollView tabIndex={0} style={styles.endScroller} contentContainerStyle={styles.endContent}>
        <View style={styles.endHeading}>
          <View style={styles.medal}>
            <Icon name="checkmark" tone="onAccent" />
          </View>
          <Text role="heading" aria-level={2} variant="title" style={styles.centred}>
            {title}
          </Text>
          <Text tone="muted" style={styles.centred}>
            {detail}
          </Text>
        </View>
        {children}
      </ScrollView>
      {[offer, onward, list].filter(Boolean).map((button, i) => (
        <Button key={button.label} kind={["primary", "secondary", "quiet"][i]} {...button} />
      ))}
    </View>
  );
}
