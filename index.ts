import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/app";
import { nativeServices } from "@/app/native-services";
import { createDatabaseOpener } from "@/db/create-database-opener";
import type { AppServices } from "@/services/app-services";
import { createGoogleServices } from "@/services/google/google-services";
import { createNativeNetworkStatus } from "@/services/network-status";

const services: AppServices = {
  ...nativeServices,
  ...createGoogleServices(),
  networkStatus: createNativeNetworkStatus(),
  openDatabase: createDatabaseOpener("reveille.db"),
};

registerRootComponent(() => createElement(App, { services }));
