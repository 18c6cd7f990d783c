import { getDrivePoint } from "./drive.js";

const SHOULDER_OF_I80 = { lat: 41.6165, lng: -90.783, accuracy: 5, mode: "granted" };
const RECHECK_MS = 200;
const TRACKING_INTERVAL_MS = 2000;

const setting = () => ({
  ...SHOULDER_OF_I80,
  ...JSON.parse(sessionStorage.getItem("dev/position")),
});

const permissionStatus = async () => (setting().mode === "denied" ? "denied" : "granted");

let trackedPositionListener;
let trackingTimer;

function reportDrivePoint(startTime) {
  const { mode, accuracy } = setting();
  const timestamp = Date.now();
  const point = mode === "granted" && getDrivePoint(timestamp - startTime);
  if (point) trackedPositionListener({ ...point, accuracy, timestamp });
}

/** A GPS that is set through `dev/position`. A "silent" one answers only once its mode changes. */
export const location = {
  permissionStatus,
  requestPermission: permissionStatus,

  async currentPosition() {
    while (setting().mode === "silent") {
      await new Promise((resolve) => setTimeout(resolve, RECHECK_MS));
    }
    const { mode, ...position } = setting();
    if (mode === "denied") throw new Error("Location is not allowed.");
    return position;
  },

  /** Tracking reports a drive to the job, and not the position that is set. */
  async startTracking() {
    if (setting().mode === "denied") throw new Error("Location is not allowed.");
    if (trackingTimer) return;
    const startTime = Date.now();
    trackingTimer = setInterval(() => reportDrivePoint(startTime), TRACKING_INTERVAL_MS);
    reportDrivePoint(startTime);
  },
  async stopTracking() {
    clearInterval(trackingTimer);
    trackingTimer = null;
  },
  onTrackedPosition(listener) {
    trackedPositionListener = listener;
  },

  /** As if the person allowed location there, and came back. */
  async openSettings() {
    sessionStorage.setItem("dev/position", JSON.stringify({ ...setting(), mode: "granted" }));
  },
};
