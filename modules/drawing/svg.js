import { hundredths, isDrawable } from "./shapes.js";

const BASELINE_DROP = 0.35;
const HALO = { least: 3, partOfSize: 0.18 };

/** The gradient behind `sheen`, across a shape's box. Its stops take the shape's fill colour. */
export const SHEEN = {
  line: { x1: "0", y1: "0", x2: "0.7", y2: "1" },
  stops: [
    { offset: 0, stopOpacity: 1 },
    { offset: 0.55, stopOpacity: 0.38 },
    { offset: 1, stopOpacity: 0.72 },
  ],
};

/** The SVG attributes of a path shape but for its matrix, named as React names them. */
export function pathAttributes(shape, sheenId) {
  const attributes = {
    d: shape.d,
    fill: shape.sheen ? `url(#${sheenId})` : (shape.fill ?? "none"),
  };
  if (shape.fillOpacity !== undefined) attributes.fillOpacity = shape.fillOpacity;
  if (shape.stroke) {
    attributes.stroke = shape.stroke;
    attributes.strokeWidth = shape.strokeWidth ?? 1;
    attributes.strokeLinecap = shape.cap ?? "round";
    attributes.strokeLinejoin = "round";
    if (shape.strokeOpacity !== undefined) attributes.strokeOpacity = shape.strokeOpacity;
    if (shape.dash) attributes.strokeDasharray = shape.dash.join(" ");
  }
  return attributes;
}

export const imageAttributes = ({ href, x, y, width, height }) => ({
  href,
  x,
  y,
  width,
  height,
  preserveAspectRatio: "none",
});

/** The attributes of a text shape's halo, if it has one, and then of its letters. */
export function textLayers({ x, y, fontSize, anchor, fill, halo }) {
  const letters = {
    x: hundredths(x),
    y: hundredths(y + BASELINE_DROP * fontSize),
    fontSize,
    textAnchor: anchor,
    fill,
  };
  if (!halo) return [letters];
  const strokeWidth = Math.max(HALO.least, HALO.partOfSize * fontSize);
  const outline = { fill: halo, stroke: halo, strokeWidth, strokeLinejoin: "round" };
  return [{ ...letters, ...outline }, letters];
}

// XML has no way to write most control characters, or half of a surrogate pair.
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

export const escaped = (value) =>
  String(value)
    .replace(NOT_XML, "")
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const svgNames = { viewBox: "viewBox" };

/** An attribute's name in SVG, from its name in React. */
export const svgName = (name) =>
  (svgNames[name] ??= name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`));

function tag(name, attributes, content = "") {
  const written = Object.entries(attributes).map(
    ([key, value]) => ` ${svgName(key)}="${escaped(value)}"`,
  );
  return `<${name}${written.join("")}>${content}</${name}>`;
}

function shapeToSvg(shape, index, isForAnySize) {
  if (shape.type === "image") return tag("image", imageAttributes(shape));
  if (shape.type === "text") {
    return textLayers(shape)
      .map((layer) => tag("text", layer, escaped(shape.text)))
      .join("");
  }
  const id = `sheen-${index}`;
  const { d, ...style } = {
    ...pathAttributes(shape, id),
    ...(shape.layer >= 0 && { dataLayer: shape.layer }),
    ...(shape.matrix && { transform: `matrix(${shape.matrix})` }),
  };
  if (isForAnySize && shape.isHairline) {
    // The strokes of one path add up only while each is at most a pixel wide.
    return tag("g", style, d.replace(/M[^M]+/g, '<path d="$&"/>'));
  }
  const outline = tag("path", { d, ...style });
  if (!shape.sheen) return outline;
  const stops = SHEEN.stops.map((stop) => tag("stop", { ...stop, stopColor: shape.fill }));
  return tag("linearGradient", { id, ...SHEEN.line }, stops.join("")) + outline;
}

/**
 * A whole SVG document, transparent unless it has a `background`. Text stays text. One that
 * `isForAnySize` is slower to draw, but looks the same when it is enlarged or printed.
 */
export function shapesToSvg(shapes, { width, height, background, title, isForAnySize }) {
  const content = [
    title && tag("title", {}, escaped(title)),
    background && tag("rect", { width, height, fill: background }),
    ...shapes.filter(isDrawable).map((shape, i) => shapeToSvg(shape, i, isForAnySize)),
  ];
  const root = {
    xmlns: "http://www.w3.org/2000/svg",
    width,
    height,
    viewBox: `0 0 ${width} ${height}`,
    role: "img",
    fontFamily: "Inter, system-ui, sans-serif",
    fontWeight: 500,
  };
  return tag("svg", root, content.filter(Boolean).join("\n"));
}
