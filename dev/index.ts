import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/app";
import { devServices } from "./dev-services";
import { ConfirmationHost } from "./fakes/confirmation";

registerRootComponent(() =>
  createElement(App, { services: devServices }, createElement(ConfirmationHost)),
);
