import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/app";
import { nativeServices } from "@/app/native-services";

registerRootComponent(() => createElement(App, { services: nativeServices }));
