/** A location port at `position`. `emitFix` stands for the system's background task. */
export function createTestLocation(position) {
  const resolveGranted = async () => "granted";
  const location = {
    isTracking: false,
    permissionStatus: resolveGranted,
    requestPermission: resolveGranted,
    currentPosition: async () => position,
    async startTracking() {
      location.isTracking = true;
    },
    async stopTracking() {
      location.isTracking = false;
    },
    onTrackedPosition(listener) {
      location.emitFix = listener;
    },
  };
  return location;
}
