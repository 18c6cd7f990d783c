import { useInbox } from "#src/hooks/use-notifications";
import { useCachedRequest } from "#src/hooks/use-requests";
import { useThreadSync } from "#src/hooks/use-thread";

// Each costs one call after a reconnect.
const MAX_SYNCED_JOBS = 10;

/** Keeps the running jobs and their chats saved as they change, whichever screen is open. */
export function JobSync() {
  const jobs = useInbox()?.active ?? [];
  return jobs.slice(0, MAX_SYNCED_JOBS).map(({ id }) => <SyncedJob key={id} id={id} />);
}

function SyncedJob({ id }) {
  const { data: request } = useCachedRequest(id);
  return request ? <SyncedThread request={request} /> : null;
}

function SyncedThread({ request }) {
  useThreadSync(request);
  return null;
}
