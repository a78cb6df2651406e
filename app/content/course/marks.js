// The marks of a step. A `label` names one of the unit's labels.
const mark = (kind, points, label) => ({ kind, points, ...(label && { label }) });

export const nameAt = (point, label) => mark("label", [point], label);
export const ringAt = (point, label) => mark("dot", [point], label);
export const dashedLine = (from, to, label) => mark("line", [from, to], label);

/** Its reading stands on its right, as one walks from its first point. */
export const rulerAlong = (from, to, label) => mark("ruler", [from, to], label);

export const angleAt = (vertex, [from, to]) => mark("protractor", [from, vertex, to]);
