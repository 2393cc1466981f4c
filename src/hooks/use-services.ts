import { createContext, useContext } from "react";
import type { RuntimeServices } from "@/services/app-services";

export const ServicesContext = createContext<RuntimeServices | null>(null);

export function useServices(): RuntimeServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error("useServices requires a ServicesContext provider");
  }
  return services;
}
