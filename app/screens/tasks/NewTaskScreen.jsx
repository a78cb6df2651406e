import SchemeTaskForm from "../../components/tasks/SchemeTaskForm.jsx";
import { withSharedScheme } from "../teaching/withSharedScheme.jsx";

export default withSharedScheme(SchemeTaskForm);
