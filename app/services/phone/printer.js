import { File } from "expo-file-system";

import { files } from "./files.js";

const POINTS_PER_MM = 72 / 25.4;

// Without a size, the paper is Letter. Android takes only whole points.
const optionsFor = ({ html, widthMm, heightMm }) => ({
  html,
  width: Math.round(widthMm * POINTS_PER_MM),
  height: Math.round(heightMm * POINTS_PER_MM),
});

export const printer = {
  async print(printable) {
    const { printAsync } = await import("expo-print");
    const orientation = printable.widthMm > printable.heightMm ? "landscape" : "portrait";
    try {
      await printAsync({ ...optionsFor(printable), orientation });
    } catch (error) {
      // This is how iOS says that its dialog was closed.
      if (error.code !== "ERR_PRINT_INCOMPLETE") throw error;
    }
  },

  async sharePdf(printable) {
    const { printToFileAsync } = await import("expo-print");
    const { uri, base64 } = await printToFileAsync({ ...optionsFor(printable), base64: true });
    new File(uri).delete();
    await files.share({ name: `${printable.title}.pdf`, mimeType: "application/pdf", base64 });
  },
};
