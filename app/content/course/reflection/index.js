import lawOfReflection from "./lawOfReflection.js";
import problems from "./problems.js";

export default { id: "reflection", lessons: [lawOfReflection], problems };
