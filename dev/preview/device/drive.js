import { SECOND } from "@fourways/domain/time";
import { queryKeys } from "@fourways/mobile/services/query-keys";
import { useSharingSettings } from "@fourways/mobile/state/position-sharing";
import { useSession } from "@fourways/mobile/state/session";

const DRIVE_DURATION = 30 * SECOND;
// The drive ends just short of the truck, so that both markers show.
const MAX_PROGRESS = 0.95;

/**
 * Where a service truck is, `elapsedMs` into a straight drive from the shop's base to the job that
 * this phone shares its position with. Null until the app has loaded that job.
 */
export function getDrivePoint(elapsedMs) {
  const { user, queryClient } = useSession.getState();
  const requestId = useSharingSettings.getState().requestIds.at(-1);
  const request = queryClient?.getQueryData(queryKeys.request(requestId));
  if (!request) return null;

  const { base_lat, base_lng } = user.provider;
  const progress = Math.min(elapsedMs / DRIVE_DURATION, MAX_PROGRESS);
  return {
    lat: base_lat + (request.lat - base_lat) * progress,
    lng: base_lng + (request.lng - base_lng) * progress,
  };
}
