export { seededRandom } from "../../modules/basics/index.js";
