import problems from "./problems.js";
import realImages from "./realImages.js";

export default { id: "lenses", lessons: [realImages], problems };
