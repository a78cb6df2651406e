import { Linking } from "react-native";

import { publishedSiteUrl } from "../siteUrl.js";

// React Navigation and expo-linking both drop a link's fragment, so the raw address is read here.
export function createLinks() {
  const launchUrls = [Linking.getInitialURL()];
  const siteUrl = publishedSiteUrl();
  return {
    siteUrl,
    linkTo: (fragment) => `${siteUrl ?? "sundog://"}#${fragment}`,
    // A phone tells only later, and the tabs must not wait for that.
    hasLaunchLink: false,
    takeLaunchUrl: async () => (await launchUrls.pop()) ?? null,
    onUrl(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
