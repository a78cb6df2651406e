import { Platform } from "react-native";

/** How a job should return pixels for PixelView. A phone has no canvas, and shows them as a file. */
export const PIXEL_FORMAT = Platform.OS === "web" ? "rgba" : "png";
