/** Listens to the window, and returns the function that stops it. */
export function listen(type, listener) {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}
