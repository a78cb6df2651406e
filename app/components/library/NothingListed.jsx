import { ActivityIndicator } from "react-native";
import { useDispatch } from "react-redux";

import { t } from "../../../modules/text/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { savedSchemes } from "../../store/library/savedSchemes.js";
import Button from "../Button.jsx";
import EmptyState from "../EmptyState.jsx";
import useStyles from "./library.styles.js";

function Reason({ id, icon, actionIcon, onPress }) {
  return (
    <EmptyState icon={icon} title={t(`library:${id}.title`)} message={t(`library:${id}.message`)}>
      <Button label={t(`library:${id}.action`)} icon={actionIcon} onPress={onPress} />
    </EmptyState>
  );
}

/** Says why Studio home lists no scheme, and what to do about it. */
export default function NothingListed({ status, searching, onClearSearch, onCreate }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const load = () => dispatch(savedSchemes.load());

  if (status === "loading") {
    return (
      <ActivityIndicator
        aria-label={t("library:loading")}
        color={colors.muted}
        style={styles.loading}
      />
    );
  }
  if (status === "failed") return <Reason id="failed" icon="alert-circle-outline" onPress={load} />;
  if (searching) return <Reason id="noMatch" icon="search-outline" onPress={onClearSearch} />;
  return <Reason id="empty" icon="prism-outline" actionIcon="add" onPress={onCreate} />;
}
