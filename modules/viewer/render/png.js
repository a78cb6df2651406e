import { PICTURE_SCALE, PICTURE_SIZE } from "../pictures.js";

const PIXELS = PICTURE_SIZE.width * PICTURE_SIZE.height * PICTURE_SCALE ** 2;

/** Pixels per point in an exported picture. */
export const pictureScale = ({ width, height }) => Math.sqrt(PIXELS / (width * height));

/** An SVG as a PNG data URL, over what a `backdrop` canvas holds at the moment of the call. */
export async function toPng({ svg, size, backdrop }) {
  const canvas = document.createElement("canvas");
  canvas.width = Math.round(size.width * pictureScale(size));
  canvas.height = Math.round(size.height * pictureScale(size));
  // A canvas that is read back once is quicker in memory than on the GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (backdrop) context.drawImage(backdrop, 0, 0, canvas.width, canvas.height);

  const image = new Image();
  // Unlike decode(), the load event also comes in a page that is not on screen.
  await new Promise((onload, onerror) => {
    Object.assign(image, { onload, onerror, src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  });
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  // Unlike toDataURL, this lets touches in while it packs the pixels.
  const png = await new Promise((resolve) => canvas.toBlob(resolve));
  const reader = new FileReader();
  await new Promise((onload, onerror) =>
    Object.assign(reader, { onload, onerror }).readAsDataURL(png),
  );
  return reader.result;
}
