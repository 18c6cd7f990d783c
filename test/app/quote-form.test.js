import { writeFormDraft } from "@fourways/mobile/state/form-drafts";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { enter, getApi, openApp, sees, tapOn } from "./support/phone.js";
import { createTowRequest } from "./support/requests.js";

/** Opens a tow lead, with `draft` as what the provider typed on an earlier visit. */
async function openQuoteForm(draft) {
  const request = await createTowRequest();
  await openApp("provider");
  await sees("service radius");
  act(() => {
    writeFormDraft(`quote/${request.id}/0`, draft);
    router.push(`/request/${request.id}`);
  });
  await sees("Your quote");
  return request;
}

const createLine = (preset, label, rate_cents) => ({
  preset,
  label,
  unit: null,
  quantity: "1",
  rate_cents,
});

test("an old draft's callout line is sent at today's fee", async () => {
  const request = await openQuoteForm({
    line_items: [createLine("callout", "Callout", "75.50")],
    eta_minutes: "35",
  });

  await sees("$125.00");
  await tapOn("Send quote");
  await sees("Quote sent");

  const { quotes } = await getApi("trucker").get(`/requests/${request.id}`);
  expect(quotes).toMatchObject([
    { callout_fee_cents: 12_500, line_items: [{ amount_cents: 12_500 }] },
  ]);
});

test("a line stays open while its missing quantity is typed", async () => {
  await openQuoteForm({
    line_items: [{ ...createLine("miles", "Towed miles", "8.50"), quantity: "" }],
  });
  await tapOn("Towed miles, No price yet");

  await enter("Towed miles quantity", "4");

  expect(screen.getByLabelText("Towed miles quantity")).toBeOnTheScreen();
});

test("the minutes field stays open while 200 passes through 20", async () => {
  await openQuoteForm({ eta_minutes: "45" });

  await enter("Minutes", "20");

  expect(screen.getByLabelText("Minutes")).toBeOnTheScreen();
});

test("a typed price becomes a line at Add line", async () => {
  await openQuoteForm();
  await enter("Price", "600");

  await tapOn("Add line");
  await tapOn("Hookup");

  expect(screen.getByLabelText("Base price, $600.00")).toBeOnTheScreen();
});

test("the price's error goes once a line corrects it", async () => {
  await openQuoteForm({ line_items: [createLine("hookup", "Hookup", "0.50")], eta_minutes: "35" });
  await tapOn("Send quote");
  await sees(/^Enter an amount from \$1\.00/);

  await tapOn("Hookup, $0.50");
  await enter("Hookup rate", "350");

  await waitFor(() => expect(screen.queryByText(/^Enter an amount from/) === null).toBe(true));
});

async function openDetailsStep(service) {
  await openApp("trucker");
  await tapOn("Get Help");
  await tapOn(service);
  await sees(/Walcott, IA/);
  await tapOn("Confirm location");
}

test("a truck wash starts as Scheduled", async () => {
  await openDetailsStep("Truck wash");
  expect(await screen.findByLabelText("Scheduled")).toBeChecked();
});

test("words added to the description do not preserve an earlier answer", async () => {
  await openDetailsStep("Towing");
  await tapOn("No");
  await enter("Description", `${screen.getByLabelText("Description").props.value} Gate 4`);

  for (const label of ["Yes", "Review", "Submit"]) await tapOn(label);
  await sees("1 provider notified");

  const [request] = (await getApi("trucker").get("/requests")).items;
  expect(request.description).toBe("Hazmat on board. Gate 4");
});
