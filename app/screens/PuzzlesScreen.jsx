import { FlatList, useWindowDimensions } from "react-native";
import { useSelector } from "react-redux";

import { t } from "../../modules/text/index.js";
import ChapterCard from "../components/puzzles/ChapterCard.jsx";
import UpNext from "../components/puzzles/UpNext.jsx";
import Screen from "../components/Screen.jsx";
import ScreenBar from "../components/ScreenBar.jsx";
import { chapters } from "../content/index.js";
import { useTheme } from "../context/ThemeContext.jsx";
import { selectProgress } from "../store/progressSlice.js";
import useStyles from "./PuzzlesScreen.styles.js";

export default function PuzzlesScreen() {
  const styles = useStyles();
  const progress = useSelector(selectProgress);
  const columns = useWindowDimensions().width > 2 * useTheme().widths.dialog ? 2 : 1;
  return (
    <Screen tab>
      <ScreenBar tab title={t("shell:titles.puzzles")} />
      <FlatList
        key={columns}
        numColumns={columns}
        data={chapters}
        renderItem={({ item }) => (
          <ChapterCard chapter={item} progress={progress} style={columns > 1 && styles.chapter} />
        )}
        initialNumToRender={2}
        ListHeaderComponent={<UpNext progress={progress} />}
        columnWrapperStyle={columns > 1 ? styles.pair : undefined}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}
