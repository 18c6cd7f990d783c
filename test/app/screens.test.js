import { createLocalPaymentGateway } from "@fourways/dev/stand-ins/payment-gateway";
import { DECLINED_CENTS } from "@fourways/dev/test-cards";
import { DECLINE_REASONS } from "@fourways/domain/schemas/payments";
import { act } from "@testing-library/react-native";
import { router } from "expo-router";

import { enter, getApi, openApp, sees, tapOn } from "./support/phone.js";
import { createQuote, createTowRequest } from "./support/requests.js";

test("a trucker asks for help, hears of a quote, and is told that a card was declined", async () => {
  const paymentGateway = createLocalPaymentGateway(() => DECLINED_CENTS);
  const { realtime } = await openApp("trucker", { paymentGateway });

  await tapOn("Get Help");
  await tapOn("Tire service");
  await sees(/Walcott, IA/);
  for (const label of ["Confirm location", "Blowout", "Review", "Submit"]) await tapOn(label);
  await sees("1 provider notified");

  const [request] = (await getApi("trucker").get("/requests")).items;
  await createQuote(request, DECLINED_CENTS);
  act(() => realtime.emit({ type: "quote", request_id: request.id }));
  await tapOn("Accept quote");
  await sees("Visa •••• 4242");
  await tapOn("Confirm and hold $13.00");
  await sees(DECLINE_REASONS.declined);
});

test("a quote sent before the response to Submit arrives is shown", async () => {
  const { api, realtime } = await openApp("trucker");
  await tapOn("Get Help");
  await tapOn("Tire service");
  await sees(/Walcott, IA/);
  for (const label of ["Confirm location", "Blowout", "Review"]) await tapOn(label);

  jest.spyOn(api, "post").mockImplementationOnce(async (path, body) => {
    const request = await getApi("trucker").post(path, body);
    await createQuote(request, 31_700);
    realtime.emit({ type: "quote", request_id: request.id });
    return request;
  });
  await tapOn("Submit");

  await sees("$317.00");
});

test("a provider opens a pushed lead, quotes, chats and works the job to paid", async () => {
  const request = await createTowRequest();
  const { push, realtime } = await openApp("provider");
  await sees("service radius");

  act(() =>
    push.emit({
      id: "1",
      type: "new_lead",
      request_id: request.id,
      title: "New lead",
      body: "Towing",
    }),
  );
  await tapOn(/^Notification: New lead/);
  await enter("Price", "250");
  await tapOn("35 minutes");
  await tapOn("Send quote");
  await sees("Quote sent");

  const { quotes } = await getApi("trucker").get(`/requests/${request.id}`);
  await getApi("trucker").post(`/requests/${request.id}/accept`, { quote_id: quotes[0].id });
  act(() => realtime.emit({ type: "status", request_id: request.id }));
  for (const label of ["En route", "On site", "Complete", "Complete job"]) await tapOn(label);
  await sees("Receipt");

  await tapOn("Chat");
  await sees("No messages yet");
  await enter("Message", "Safe travels");
  await tapOn("Send");
  await sees("Safe travels");

  for (const label of ["Back", "Back", "Jobs"]) await tapOn(label);
  await sees("$250.00");
  await tapOn("Earnings");
  await sees("$225.00");
});

test("a trucker rates a paid job, and finds its receipt, their notifications and Settings", async () => {
  const request = await createTowRequest();
  await getApi("trucker").post(`/requests/${request.id}/accept`, {
    quote_id: (await createQuote(request, 25_000)).id,
  });
  for (const status of ["en_route", "on_site", "completed"])
    await getApi("provider").post(`/requests/${request.id}/status`, { status });
  await openApp("trucker");
  await sees("Get Help");

  act(() => router.push(`/request/${request.id}/rate`));
  await tapOn("4 stars");
  await tapOn("Submit rating");
  await sees(/^Thanks/);
  await tapOn(/^Receipt/);
  await sees(/Unit 4471/);

  for (const label of ["Back", "Back", /^Notifications/]) await tapOn(label);
  await sees(/Quad Cities Tire/);
  await tapOn("Settings");
  await sees("Dana Reyes");
});
