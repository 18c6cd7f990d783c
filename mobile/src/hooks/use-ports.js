import { createContext, use } from "react";

export const Ports = createContext(null);

export const usePorts = () => use(Ports);
