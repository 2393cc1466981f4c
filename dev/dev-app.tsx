import { useEffect, useState, type ReactNode } from "react";
import { App } from "@/app/app";
import type { AppServices } from "@/services/app-services";
import { createDevServices } from "./dev-services";
import { ConfirmationHost } from "./fakes/confirmation";

const servicesPromise = createDevServices();

export function DevApp(): ReactNode {
  const [services, setServices] = useState<AppServices | null>(null);

  useEffect(() => {
    void servicesPromise.then(setServices);
  }, []);

  return (
    services && (
      <App services={services}>
        <ConfirmationHost />
      </App>
    )
  );
}
