import { App } from "@fourways/mobile";
import { createPorts } from "@fourways/mobile/services/ports";

import { alarm } from "./device/alarm.js";
import { browser } from "./device/browser.js";
import { camera } from "./device/camera.js";
import { files } from "./device/files.js";
import { location } from "./device/location.js";
import { MapView } from "./device/map-view.js";
import { network } from "./device/network.js";
import { notifier } from "./device/notifier.js";
import { openSocket } from "./device/socket.js";
import { storage, tokenStore } from "./device/storage.js";
import { handedToken } from "./handed-token.js";
import { installShareSheet } from "./stage/share-sheet.js";

const API_URL = `${window.location.origin}/api`;

async function openSession(session, token) {
  if (!token) return session.restore();
  const response = await fetch(`${API_URL}/me`, { headers: { Authorization: `Bearer ${token}` } });
  return response.ok ? session.begin({ token, user: await response.json() }) : session.end();
}

/** The real app against the real API, with a browser's stand-ins for the device. */
export function startPhone() {
  const ports = createPorts(API_URL, {
    tokenStore,
    storage,
    network,
    openSocket,
    deviceName: "Browser preview",
    notifier,
    alarm,
    location,
    MapView,
    camera,
    files,
    browser,
  });
  installShareSheet();
  openSession(ports.session, handedToken);
  return function Phone() {
    return <App ports={ports} />;
  };
}
