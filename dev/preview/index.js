import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { startPhone } from "./phone.js";

registerRootComponent(startPhone());
