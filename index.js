import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "./app/App.jsx";
import { createBrowserServices } from "./app/services/browser/index.js";
import { createPhoneServices } from "./app/services/phone/index.js";

const services = Platform.OS === "web" ? createBrowserServices() : createPhoneServices();

registerRootComponent(function Sundog() {
  return <App services={services} />;
});
