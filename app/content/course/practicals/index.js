export default { id: "practicals", lessons: [] };
