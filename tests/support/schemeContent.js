const withoutId = ({ id, ...item }) => item;

/** What a copy of a scheme must keep: everything but its ids, dates, preview and a file's type. */
export function schemeContent({ type, id, createdAt, updatedAt, previewPng, ...scheme }) {
  return {
    ...scheme,
    elements: scheme.elements.map(withoutId),
    annotations: scheme.annotations.map(withoutId),
  };
}
