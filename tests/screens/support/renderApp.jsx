import { render, screen, userEvent } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import App from "../../../app/App.jsx";
import { loadJobs } from "../../../app/loadPart.js";
import { createPhoneServices } from "../../../app/services/phone/index.js";
import { createCompute } from "../../../modules/compute/index.js";

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Starts the whole app on the phone's services, with any of them replaced. Jobs run in place. */
export async function renderApp(replacements = {}) {
  Dimensions.set({ window: PHONE, screen: PHONE });
  const services = {
    ...createPhoneServices(),
    compute: createCompute({ loadJobs }),
    ...replacements,
  };
  render(<App services={services} />);
  await screen.findAllByRole("heading", {}, { timeout: 20_000 });
  return { services, user: userEvent.setup() };
}
