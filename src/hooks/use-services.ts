import { createContext, useContext } from "react";
import type { Database } from "@/db/database";
import type { AppServices } from "@/services/app-services";

/** The injected services, plus those that start-up creates. */
export type RuntimeServices = AppServices & { database: Database };

export const ServicesContext = createContext<RuntimeServices | null>(null);

export function useServices(): RuntimeServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error("useServices requires a ServicesContext provider");
  }
  return services;
}
