export default { id: "refraction", lessons: [], problems: {} };
