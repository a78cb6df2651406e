import { registerRootComponent } from "expo";

import App from "./app/App.jsx";
import { createServices } from "./app/services/index.js";

const services = createServices();

registerRootComponent(function Sundog() {
  return <App services={services} />;
});
