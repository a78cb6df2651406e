/** The built 3D page as text. It is large, so it is fetched only when first wanted. */
export const loadViewerPage = async () => (await import("../../build/viewerPage.js")).default;
