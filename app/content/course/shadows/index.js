export default { id: "shadows", lessons: [], problems: {} };
