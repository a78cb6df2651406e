export const startOf = (rays, i) => [rays.x1[i], rays.y1[i]];
export const endOf = (rays, i) => [rays.x2[i], rays.y2[i]];
export const endsOf = (rays, i) => [startOf(rays, i), endOf(rays, i)];
