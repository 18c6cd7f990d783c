import { after, DAY } from "@fourways/domain/time";
import { useConnection } from "@fourways/mobile/state/connection";
import { useSession } from "@fourways/mobile/state/session";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { getApi, openApp, sees, tapOn } from "./support/phone.js";
import { createQuote, createTowRequest } from "./support/requests.js";

beforeEach(() => useConnection.setState({ isOnline: true }));

const getScheduledFields = () => ({
  urgency: "scheduled",
  scheduled_for: after(Date.now(), 3 * DAY),
});

async function createJob(fields, priceCents = 40_000) {
  const request = await createTowRequest(fields);
  const quote = await createQuote(request, priceCents);
  return getApi("trucker").post(`/requests/${request.id}/accept`, { quote_id: quote.id });
}

async function createRefundedJob() {
  const { id } = await createJob();
  const api = getApi("provider");
  for (const status of ["en_route", "on_site", "completed"]) {
    await api.post(`/requests/${id}/status`, { status });
  }
  await api.post(`/requests/${id}/refunds`, { amount_cents: 40_000, reason: "Wrong tire" });
  return id;
}

/** Opens the provider's app, with a failed payout and an account that is no longer ready. */
async function openAppWithFailedPayout() {
  const { api } = await openApp("provider");
  const payouts = {
    ...(await getApi("provider").get("/payouts")),
    items: [
      { id: "1", amount_cents: 90_000, status: "failed", created_at: new Date().toISOString() },
    ],
    setup: "unfinished",
    payout_failed: true,
  };
  const { get } = api;
  jest
    .spyOn(api, "get")
    .mockImplementation(async (path, query) => (path === "/payouts" ? payouts : get(path, query)));
  return api;
}

test("Home shows a job that was refunded in full as refunded", async () => {
  await createRefundedJob();
  await openApp("trucker");

  expect(await screen.findByLabelText(/^Towing · Refunded · \$400\.00/)).toBeOnTheScreen();
});

test("Rate says only what is known of a job that was refunded in full", async () => {
  const id = await createRefundedJob();
  await openApp("trucker");
  await sees("Get Help");

  act(() => router.push(`/request/${id}/rate`));

  await sees("Job complete");
  await sees("$400.00 refunded to Visa •••• 4242");
});

test("Jobs lists an emergency above a later job, and names the driver", async () => {
  await createJob({}, 10_000);
  await createJob(getScheduledFields(), 20_000);
  await openApp("provider");

  await tapOn("Jobs");

  const [firstRow] = await screen.findAllByLabelText(/^Towing · Assigned/);
  expect(firstRow).toHaveAccessibleName(/\$100\.00 .* Dana Reyes/);
});

test("Home shows a scheduled request's time, not its age", async () => {
  await createTowRequest(getScheduledFields());
  await openApp("trucker");

  await sees(/^For \w{3} \d+:\d\d [AP]M/);
});

test("Settings says that a payout failed", async () => {
  await openAppWithFailedPayout();

  await tapOn("Settings");

  await sees("A payout failed. Check your bank details");
});

test("the payout history opens while the account is not ready", async () => {
  await openAppWithFailedPayout();

  for (const label of ["Earnings", /^Payouts/]) await tapOn(label);

  await sees("$900.00");
});

test("offline, the payout history says when it was last updated", async () => {
  const api = await openAppWithFailedPayout();
  await tapOn("Earnings");
  await sees("A payout failed");
  // Any later response would set `isOnline` again.
  await waitFor(() => expect(useSession.getState().queryClient.isFetching()).toBe(0));
  jest.spyOn(api, "checkConnection").mockResolvedValue();
  act(() => useConnection.setState({ isOnline: false }));
  const captionCount = (await screen.findAllByText(/^Last updated/)).length;

  await tapOn(/^Payouts/);

  await sees("$900.00");
  const captions = screen.getAllByText(/^Last updated/, { includeHiddenElements: true });
  expect(captions.length).toBeGreaterThan(captionCount);
});

test("the deletion sheet follows a job that ends while it is open", async () => {
  const { id } = await createJob();
  const { realtime } = await openApp("trucker");
  for (const label of ["Settings", "Delete account"]) await tapOn(label);
  await sees("You have 1 job under way");

  await getApi("provider").post(`/requests/${id}/cancel`, { reason: "backed_out" });
  act(() => realtime.emit({ type: "status", request_id: id }));

  await sees(/^We keep payment records/);
});
