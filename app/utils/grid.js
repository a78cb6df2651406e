/** The columns, two at least, that fill `width` with cells nearest to `idealWidth`. */
export function fitColumns(width, idealWidth, gap) {
  const columns = Math.max(2, Math.floor((width + gap) / (idealWidth + gap)));
  return { columns, cellWidth: Math.floor((width + gap) / columns - gap) };
}

export const inGroupsOf = (size, items) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
