import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { App } from "#src/app";
import { alarm } from "#src/device/alarm";
import { browser } from "#src/device/browser";
import { camera } from "#src/device/camera";
import { files } from "#src/device/files";
import { location } from "#src/device/location";
import { MapView } from "#src/device/map-view";
import { createNetwork } from "#src/device/network";
import { notifier } from "#src/device/notifier";
import { openSocket } from "#src/device/socket";
import { tokenStore } from "#src/device/token-store";
import { createPorts } from "#src/services/ports";

const { apiUrl } = Constants.expoConfig.extra;

const ports = createPorts(apiUrl, {
  tokenStore,
  storage: AsyncStorage,
  network: createNetwork(apiUrl),
  openSocket,
  deviceName: Constants.deviceName,
  notifier,
  alarm,
  location,
  MapView,
  camera,
  files,
  browser,
});

ports.session.restore();
registerRootComponent(() => <App ports={ports} />);
