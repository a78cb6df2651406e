import { createStage } from "../render/stage.js";
import { byId, createTool, createViewTools } from "./controls.js";

/**
 * The 3D view, which takes no GPU until it is first shown. `onFailure` gets the reason.
 * @returns {import("./standalone.js").View}
 */
export function createBenchView(notation, onFailure) {
  const node = byId("bench");
  let stage = null;
  let shown = null;
  let elementsHidden = false;

  const hide = createTool("hideElements", () => {
    elementsHidden = !elementsHidden;
    hide.setAttribute("aria-pressed", elementsHidden);
    stage.hideElements({ hidden: elementsHidden });
  });
  hide.setAttribute("aria-pressed", elementsHidden);
  const tools = [
    hide,
    ...createViewTools({ zoomBy: (by) => stage.zoomBy(by), resetView: () => stage.resetView() }),
  ];
  const setBusy = (isBusy) => tools.forEach((tool) => (tool.disabled = isBusy));

  async function show(scheme) {
    if (scheme === shown) return;
    shown = scheme;
    setBusy(true);
    try {
      stage ??= createStage(node, () => onFailure("stopped"));
      if (stage) await stage.show({ scheme, notation, elementsHidden });
      else onFailure("noGpu");
    } catch (error) {
      onFailure("stopped");
      throw error;
    }
    setBusy(false);
  }

  return { node, tools, show };
}
