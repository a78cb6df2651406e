import { importText } from "../../../modules/importers/index.js";

export const at = (x, y, arc) => ({ x, y, ...(arc && { arc }) });

/** An object of Ray Optics Simulation with the points p1, p2 and so on. */
export const object = (type, points, values) => ({
  type,
  ...Object.fromEntries(points.map((point, i) => [`p${i + 1}`, at(...point)])),
  ...values,
});

export const upright = (type, x, half, values) => object(type, [[x, -half], [x, half]], values); // prettier-ignore

export const rayAt = (y, values) => object("SingleRay", [[-200, y], [-190, y]], values); // prettier-ignore

export const block = (left, right, half, values) => ({
  type: "Glass",
  path: [at(left, -half), at(right, -half), at(right, half), at(left, half)],
  ...values,
});

export const sceneText = (objs, parts) => JSON.stringify({ version: 5, objs, ...parts });

export const openScene = (objs, parts, answers) => importText(sceneText(objs, parts), answers);

const SITE = "https://phydemo.app/ray-optics/simulator/";

/** A scene called "Linked", with a PointSource at (10.5, 20). */
export const LINK = `${SITE}#XQAAAAI4AAAAAAAAAABBqcrGU8hqLFnpmU9ERVKNOmJ7JI0vLFrd7Awt0o4QkpTuz_YgvRcJHGweqj3mv-Po7MMnqNcGVZjpvGAD__3sUAA`;

/** A scene whose name is 1.1 million letters long. */
export const SWOLLEN_LINK = `${SITE}#XQAAAALxyBAAAAAAAABBKQnmI4C7D83PhNBgQUU9pAbkt4zg6_7QIbY83VjqNz4LO2AKqXEZD2wTJInbC1FdCnEl_RlmHUUdf4YXYx7IOYPkM4AKAZ4QC2rdanfSmKcX7Ux4gtRZcvaydfzj_A6A7h8Wh78GuNWPcE1HDNGREaqtYB26zrEnGFxZhulmUli-6XasWeTlWwUI-cfarfz7Uit0zR5bIEL53VM9-ClkCTuAyyps37U78MS9Ll-qDz5LZkKQEw7_EJP4cXhZ-AvN_5UoRg-p_Hze-5owLlbAj4Xzg4HAZcQlU_j1kTYxBaWw7m_BcE1HDNGREaqs9K1eyXH___KUQAA`;
