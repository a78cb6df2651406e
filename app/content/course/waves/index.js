export default { id: "waves", lessons: [], problems: {} };
