import whiteLight from "./whiteLight.js";

export default [whiteLight];
