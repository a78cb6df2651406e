export default { id: "diffraction", lessons: [], problems: {} };
