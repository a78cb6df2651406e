import { createCompute } from "../../../modules/compute/index.js";
import { loadJobs } from "../../loadPart.js";
import { loadComputeScript } from "../loadComputeScript.js";

function connect({ onMessage, onGone }) {
  let worker;
  function stop() {
    worker?.terminate();
    onGone();
  }
  loadComputeScript()
    .then((script) => {
      worker = new Worker(URL.createObjectURL(new Blob([script], { type: "text/javascript" })));
      worker.addEventListener("message", ({ data }) => onMessage(data));
      worker.addEventListener("messageerror", stop);
      worker.addEventListener("error", stop);
    })
    .catch(stop);
  return { send: (message) => worker.postMessage(message) };
}

export const createWorkerCompute = () => createCompute({ connect, loadJobs });
