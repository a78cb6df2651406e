import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** The platform's storage, files, clipboard and so on, as handed in by the entry point. */
export const useServices = () => useContext(ServicesContext);
