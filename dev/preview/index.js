import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { startPhone } from "./phone.js";
import { isStagePage, Stage } from "./stage/stage.js";

registerRootComponent(isStagePage ? Stage : startPhone());
