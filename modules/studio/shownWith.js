import { entryFor } from "../kinds/index.js";

const RAY_DIAGRAM = {
  upright: true,
  overlays: { axis: true, arrows: true, images: true, objectArrows: true, equation: true },
};
const ANGLES = { overlays: { arrows: true, normals: true, equation: true } };
const EQUATION = { overlays: { equation: true } };
const POLARIZATION = { overlays: { polarization: true } };

const ifActive = ({ rotationDegPerMm }) => rotationDegPerMm !== 0 && POLARIZATION;

const SHOWN = {
  "source.object": () => RAY_DIAGRAM,
  "source.rayBox": () => ANGLES,
  "medium.plain": (props) => (props.shape === "semicircle" ? ANGLES : ifActive(props)),
  crystal: ifActive,
  "slit.diffracting": () => EQUATION,
  "mirror.grating": () => EQUATION,
};

/** What adding an element turns on in its scheme: any of `{overlays, upright}`. */
export const shownWith = (element) => entryFor(SHOWN, element)?.(element.props) || {};
