import { View } from "react-native";

import Icon from "./Icon.jsx";
import useStyles from "./layout.styles.js";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A row of a Section. `leading` and `trailing` stand at its ends, and `children` under its text. */
export default function Row({ icon, leading, title, detail, tone, trailing, children, ...press }) {
  const styles = useStyles();
  const Container = press.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...press}>
      <View style={styles.rowLine}>
        {icon && <Icon name={icon} tone={tone ?? "muted"} />}
        {leading}
        <View style={styles.rowWords}>
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {detail ? (
            <Text variant="detail" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Container>
  );
}
