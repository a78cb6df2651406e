import { View } from "react-native";

import { t } from "../../modules/text/index.js";
import Button from "./Button.jsx";
import Icon from "./Icon.jsx";
import IconButton from "./IconButton.jsx";
import useStyles from "./messages.styles.js";
import Text from "./Text.jsx";

const KINDS = {
  problem: {
    role: "alert",
    icon: "alert-circle-outline",
    tone: "danger",
    dismiss: "common:dismiss",
  },
  hint: { role: "note", icon: "bulb-outline", tone: "muted", dismiss: "common:dismissHint" },
  note: {
    role: "note",
    icon: "information-circle-outline",
    tone: "muted",
    dismiss: "common:dismiss",
  },
  news: { role: "note", icon: "sparkles-outline", tone: "accent", dismiss: "common:notNow" },
};

export default function Banner({ kind, icon, text, action, onDismiss, style }) {
  const styles = useStyles();
  const { role, tone, dismiss } = KINDS[kind];
  return (
    <View role={role} style={[styles.banner, styles[kind], style]}>
      <Icon name={icon ?? KINDS[kind].icon} tone={tone} small />
      <Text variant="detail" style={styles.bannerText}>
        {text}
      </Text>
      {action && <Button compact kind="quiet" {...action} />}
      <IconButton label={t(dismiss)} icon="close" tone="muted" onPress={onDismiss} />
    </View>
  );
}
