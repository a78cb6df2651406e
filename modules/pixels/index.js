// Computed pictures, as plain data that a job can return. app/components/PixelView.jsx shows them.

/**
 * Rows from the top down, with four bytes to a pixel: sRGB red, green and blue, and an alpha that
 * they are not multiplied by.
 * @typedef {{width: number, height: number, data: Uint8ClampedArray}} Pixels
 */

export { inFormat } from "./png.js";
