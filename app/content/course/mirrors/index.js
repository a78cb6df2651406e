export default { id: "mirrors", lessons: [], problems: {} };
