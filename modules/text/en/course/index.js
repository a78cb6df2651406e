// These topics are loaded with the course.
export { default as colour } from "./colour.json" with { type: "json" };
export { default as course } from "./course.json" with { type: "json" };
export { default as diffraction } from "./diffraction.json" with { type: "json" };
export { default as eyes } from "./eyes.json" with { type: "json" };
export { default as lenses } from "./lenses.json" with { type: "json" };
export { default as mirrors } from "./mirrors.json" with { type: "json" };
export { default as practicals } from "./practicals.json" with { type: "json" };
export { default as reflection } from "./reflection.json" with { type: "json" };
export { default as refraction } from "./refraction.json" with { type: "json" };
export { default as shadows } from "./shadows.json" with { type: "json" };
export { default as waves } from "./waves.json" with { type: "json" };
