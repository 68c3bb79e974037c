import { createContext, useContext } from "react";

import type { Database } from "@/db/database";
import type { StageStore } from "@/stores/stageStore";

export type Services = { database: Database; stage: StageStore };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("The app has not finished launching.");
  return services;
}
