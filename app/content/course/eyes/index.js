export default { id: "eyes", lessons: [], problems: {} };
