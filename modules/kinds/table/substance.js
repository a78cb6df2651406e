// What a lens, a prism or a medium is made of. modules/materials gives its index and absorption.
import { materialNamed } from "../../materials/index.js";
import { phrase } from "../../text/index.js";
import { broken } from "../defineKind.js";
import * as field from "../fields/types.js";

const UNNAMED = { optional: true, nullLabel: phrase("kinds:nulls.none") };

export const substanceFields = (options) => ({
  glass: { ...field.glass(), ...options, optionalWhen: ({ material }) => material !== null },
  material: field.text("material", null, { ...UNNAMED, maxLength: 40, ...options }),
  materialData: {
    type: "materialData",
    ...field.named("materialData"),
    fallback: null,
    ...UNNAMED,
    ...options,
  },
});

/** A material that is not built in must bring its own data. */
export const substanceRule = ({ material, materialData }) =>
  material === null || materialData !== null || materialNamed(material)
    ? null
    : broken("material", "unknownMaterial", { name: material });
