export default { id: "colour", lessons: [], problems: {} };
