import { createContext } from "react";

/** The page's API client, for shared components that load their own data. */
export const ApiContext = createContext(null);
