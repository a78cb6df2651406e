/** The program of the thread that does heavy work, as text. It is fetched when that starts. */
export const loadComputeScript = async () => (await import("../../build/computeScript.js")).default;
