import "@expo/metro-runtime";
// Before the router, which reads the address as it loads.
import "./handed-token.js";

import { registerRootComponent } from "expo";

import { startPhone } from "./phone.js";
import { isStagePage, Stage } from "./stage/stage.js";

registerRootComponent(isStagePage ? Stage : startPhone());
