/** Where this release's site is published, ending in a slash, or null when that was not set. */
export function publishedSiteUrl() {
  const address = process.env.EXPO_PUBLIC_SITE_URL?.trim();
  return address ? address.replace(/\/*(index\.html)?$/, "/") : null;
}
