/** Text as search compares it: without case, accents, apostrophes or Markdown's emphasis. */
export const fold = (text) =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’*]/g, "")
    .toLowerCase();

export const wordsOf = (query) => fold(query).split(/\s+/).filter(Boolean);
