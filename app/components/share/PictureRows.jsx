import { useState } from "react";
import { ActivityIndicator, View } from "react-native";

import { boardSvg, canShowIn3D, PICTURE_SIZE } from "../../../modules/viewer/index.js";
import { useTheme } from "../../context/ThemeContext.jsx";
import { useReadScreens } from "../../hooks/measure/useReadScreens.js";
import { useNotation } from "../../hooks/share/useNotation.js";
import { useShareFile } from "../../hooks/share/useShareFile.js";
import Icon from "../Icon.jsx";
import Row from "../Row.jsx";
import Section from "../Section.jsx";
import Darkroom from "./Darkroom.jsx";

export default function PictureRows({ scheme }) {
  const { colors } = useTheme();
  const shareFile = useShareFile();
  const notation = useNotation();
  const readScreens = useReadScreens();
  const [job, setJob] = useState(null);

  const drawing = async (palette) =>
    boardSvg(scheme, palette, PICTURE_SIZE, { ...notation, readings: await readScreens(scheme) });

  const bench = {
    name: `${scheme.name} 3D`,
    async develop(page) {
      await page.request("show", { scheme, notation });
      return page.request("photograph", { size: PICTURE_SIZE });
    },
  };
  const board = {
    name: scheme.name,
    develop: async (page) =>
      page.request("rasterize", { svg: await drawing("dark"), size: PICTURE_SIZE }),
  };
  const shareSvg = async () =>
    shareFile({
      name: `${scheme.name}.svg`,
      mimeType: "image/svg+xml",
      text: await drawing("light"),
    });

  const download = <Icon name="download-outline" tone="faint" small />;
  const starts = (wanted) => ({
    onPress: () => setJob(wanted),
    trailing:
      job?.name === wanted.name ? (
        <ActivityIndicator aria-label="Making the image" color={colors.muted} />
      ) : (
        download
      ),
  });

  return (
    <View>
      <Section title="As an image">
        {canShowIn3D(scheme) && (
          <Row
            icon="cube-outline"
            title="3D image"
            detail="A PNG of the bench"
            {...starts(bench)}
          />
        )}
        <Row
          icon="image-outline"
          title="Board image"
          detail="A PNG of the board"
          {...starts(board)}
        />
        <Row
          icon="print-outline"
          title="Worksheet drawing"
          detail="An SVG on white, sharp at any size"
          trailing={download}
          onPress={shareSvg}
        />
      </Section>
      {job && <Darkroom key={job.name} {...job} onDone={() => setJob(null)} />}
    </View>
  );
}
