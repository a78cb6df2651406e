// In a browser, expo-print ignores the HTML that it is given and prints the app. So a frame is printed.
const FRAME_ID = "printed";

export const printer = {
  async print({ title, html }) {
    // A frame stays until the next is needed, since some browsers read it after `print` has returned.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement("iframe"), {
      id: FRAME_ID,
      title,
      sandbox: "allow-same-origin allow-modals",
      srcdoc: html,
      style: "position: fixed; width: 0; height: 0; border: 0; visibility: hidden",
    });
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow.print();
  },

  // The print dialog saves a PDF.
  sharePdf: null,
};
