import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { DevApp } from "./dev-app";
import { emulatePhoneBehavior } from "./fakes/phone-behavior";

if (Platform.OS === "web") {
  emulatePhoneBehavior();
}

registerRootComponent(DevApp);
