import { isAwaitingArrival } from "@fourways/domain/lifecycle";
import { isPositionLive } from "@fourways/domain/tracking";

import { useOwnPosition, useSharingSettings } from "#src/state/position-sharing";
import { useSession } from "#src/state/session";

// The job is gone, or no longer en route.
const FINAL_ERROR_STATUSES = [404, 409];

const getRequestIds = () => useSharingSettings.getState().requestIds;

const clearPosition = () => useOwnPosition.setState({ position: null });

function getLivePosition() {
  const { position } = useOwnPosition.getState();
  return position && isPositionLive(position, Date.now()) ? position : null;
}

function storeFix({ lat, lng, accuracy, timestamp = Date.now() }) {
  // iOS reports an unknown accuracy as a negative number.
  const accuracy_m = accuracy >= 0 ? accuracy : null;
  const position = { lat, lng, accuracy_m, recorded_at: new Date(timestamp).toISOString() };
  useOwnPosition.setState({ position });
  return position;
}

/**
 * Sends this phone's position to the jobs in `useSharingSettings`. It works with no screen and no
 * socket, since in the background the app has neither.
 */
export function createPositionSharing({ api, location, realtime }) {
  let lastSync = Promise.resolve();

  async function applySettings() {
    const isSharing = getRequestIds().length > 0;
    try {
      await (isSharing ? location.startTracking() : location.stopTracking());
      useOwnPosition.setState({ isUnavailable: false });
    } catch {
      useOwnPosition.setState({ isUnavailable: isSharing });
    }
  }

  // Calls are chained, so that a slow start cannot overtake the stop that follows it.
  const syncTracking = () => (lastSync = lastSync.then(applySettings));

  function stopSharing(requestId) {
    if (!getRequestIds().includes(requestId)) return;
    useSharingSettings.setState({ requestIds: getRequestIds().filter((id) => id !== requestId) });
  }

  // A position that fails to send is dropped, since the next one replaces it.
  const sendPosition = (requestId, position) =>
    api.post(`/requests/${requestId}/position`, position).catch(({ status }) => {
      if (FINAL_ERROR_STATUSES.includes(status)) stopSharing(requestId);
    });

  location.onTrackedPosition(async (fix) => {
    // The system resumes tracking at launch, which can be before the session is restored.
    if (!useSession.getState().queryClient) return;
    if (getRequestIds().length === 0) return syncTracking();
    const position = storeFix(fix);
    await Promise.all(getRequestIds().map((id) => sendPosition(id, position)));
  });
  // Signing out resets the store, so that stops the tracking too.
  useSharingSettings.subscribe(syncTracking);
  useSession.subscribe(({ token }) => {
    if (!token) clearPosition();
  });
  realtime.onEvent(({ type, request_id, status }) => {
    if (type === "status" && !isAwaitingArrival(status)) stopSharing(request_id);
  });

  return {
    stopSharing,
    /** For when the app comes forward, which is the only time that Android lets tracking start. */
    syncTracking,

    /** Resolves to the location permission. Nothing is shared unless it is "granted". */
    async startSharing(requestId, { mayPrompt }) {
      const permission = await (mayPrompt
        ? location.requestPermission()
        : location.permissionStatus());
      if (permission === "granted") {
        if (!getLivePosition()) clearPosition();
        const requestIds = [...new Set([...getRequestIds(), requestId])];
        useSharingSettings.setState({ isOn: true, requestIds });
      }
      return permission;
    },

    turnOff() {
      useSharingSettings.setState({ isOn: false, requestIds: [] });
      clearPosition();
    },

    /** Takes a fix ahead of a step, with no prompt, unless tracking supplies them. It never rejects. */
    async prepareStepPosition() {
      if (!useSharingSettings.getState().isOn || getRequestIds().length > 0) return;
      await location.currentPosition({ mayPrompt: false }).then(storeFix, () => {});
    },

    /** The position for a step, if a live one is at hand. A step never waits for one. */
    getStepPosition() {
      const position = useSharingSettings.getState().isOn && getLivePosition();
      if (!position) return undefined;
      const { recorded_at: _recordedAt, ...stepPosition } = position;
      return stepPosition;
    },
  };
}
