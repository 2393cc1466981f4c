import { registerRootComponent } from "expo";
import { openDatabaseAsync } from "expo-sqlite";
import { createElement } from "react";
import { App } from "@/app/app";
import { nativeServices } from "@/app/native-services";
import type { AppServices } from "@/services/app-services";
import { createGoogleServices } from "@/services/google/google-services";
import { createNativeNetworkStatus } from "@/services/network-status";

const services: AppServices = {
  ...nativeServices,
  ...createGoogleServices(),
  networkStatus: createNativeNetworkStatus(),
  openDatabase: () => openDatabaseAsync("reveille.db"),
};

registerRootComponent(() => createElement(App, { services }));
