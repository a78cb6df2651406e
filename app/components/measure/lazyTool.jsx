import { t } from "../../../modules/text/index.js";
import { useLoaded } from "../../hooks/useLoaded.js";
import Button from "../Button.jsx";
import Guidance from "./Guidance.jsx";

/** An instrument that is left out of the first download. `load` imports it. */
export const lazyTool = (load) =>
  function LazyTool(props) {
    const { loaded, retry } = useLoaded(load);
    if (loaded) return <loaded.default {...props} />;
    return (
      retry && (
        <Guidance
          title={t("results:notLoaded.title")}
          message={t("results:notLoaded.message")}
          actions={<Button compact label={t("results:notLoaded.retry")} onPress={retry} />}
        />
      )
    );
  };
