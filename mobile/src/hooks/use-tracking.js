import { isAwaitingArrival } from "@fourways/domain/lifecycle";
import { pickNewerPosition } from "@fourways/domain/tracking";
import { useEffect, useState } from "react";

import { useOwnPosition, useSharingSettings } from "#src/state/position-sharing";

import { useIsForeground } from "./use-is-foreground.js";
import { usePorts } from "./use-ports.js";
import { useRealtimeEvents } from "./use-realtime.js";

/** The service truck's newest position. It bypasses the query cache, so only the caller renders. */
export function useProviderPosition(request) {
  const [pushedPosition, setPushedPosition] = useState(null);
  useRealtimeEvents((event) => {
    if (event.type !== "position" || event.request_id !== request.id) return;
    setPushedPosition((current) => pickNewerPosition(current, event));
  });
  return pickNewerPosition(request.provider_position, pushedPosition);
}

export const useIsSharing = (requestId) =>
  useSharingSettings(({ requestIds }) => requestIds.includes(requestId));

/** Keeps this phone's position sharing in step with the job that a provider has on screen. */
export function useSharingForJob({ id, status }) {
  const { positionSharing } = usePorts();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isAwaitingArrival(status)) positionSharing.stopSharing(id);
    if (!isForeground) return;
    if (status === "assigned" || status === "on_site") positionSharing.prepareStepPosition();
    if (status !== "en_route") return;

    // A dispatcher may have tapped En route. A phone that is on its way to another job stays on that.
    const { isOn, requestIds } = useSharingSettings.getState();
    if (isOn && requestIds.length === 0) positionSharing.startSharing(id, { mayPrompt: false });
    else positionSharing.syncTracking();
  }, [positionSharing, id, status, isForeground]);
}

/** The sharing switch of one job. `state` is "off", "unavailable", "locating" or "sharing". */
export function useSharingSwitch(requestId) {
  const { location, positionSharing } = usePorts();
  const isSharing = useIsSharing(requestId);
  const trackingState = useOwnPosition(({ position, isUnavailable }) => {
    if (isUnavailable) return "unavailable";
    return position ? "sharing" : "locating";
  });

  async function turnOn() {
    const wasDenied = (await location.permissionStatus()) === "denied";
    const permission = await positionSharing.startSharing(requestId, { mayPrompt: true });
    if (permission === "granted" || !wasDenied) return;
    // After a refusal the system shows no more prompts.
    await location.openSettings();
    await positionSharing.startSharing(requestId, { mayPrompt: false });
  }

  return {
    state: isSharing ? trackingState : "off",
    setOn: (isOn) => (isOn ? turnOn() : positionSharing.turnOff()),
  };
}
