import { createLocalRealtime } from "@fourways/dev/stand-ins/realtime";
import { MINUTE, SECOND } from "@fourways/domain/time";
import { queueMessage } from "@fourways/mobile/hooks/use-chat-outbox";
import { startMessageSender } from "@fourways/mobile/services/send-messages";
import { useChatOutbox } from "@fourways/mobile/state/chat-outbox";
import { useConnection } from "@fourways/mobile/state/connection";

const PHOTO = { id: "photo-id", storage_key: "original" };
const NO_RESPONSE = { status: 0, code: "offline", message: "No connection." };

let api, realtime, deliveredContents, stopSender;

beforeEach(() => {
  jest.useFakeTimers();
  useChatOutbox.close();
  useConnection.setState({ isOnline: false });
  api = { post: jest.fn(async () => ({ storage_key: "photo" })) };
  realtime = createLocalRealtime();
  deliveredContents = [];
  realtime.onEvent(({ type, text, image_key }) => {
    if (type === "message") deliveredContents.push(text ?? image_key);
  });
  stopSender = startMessageSender({ api, realtime, camera: { discard() {} } });
});
afterEach(() => stopSender());

function regainSignal() {
  useConnection.setState({ isOnline: true });
  return jest.advanceTimersByTimeAsync(MINUTE);
}

const failNextFrame = (code) =>
  jest
    .spyOn(realtime, "send")
    .mockImplementationOnce(({ id }) =>
      realtime.emit({ type: "error", id, error: { code, message: "No." } }),
    );

test("a text, a photo and a text go in the order written", async () => {
  for (const content of [{ text: "One" }, { photo: PHOTO }, { text: "Two" }])
    queueMessage("job", content);

  await regainSignal();

  expect(deliveredContents).toEqual(["One", "photo", "Two"]);
});

test("a text that gets a server error still goes before the next", async () => {
  failNextFrame("internal");
  for (const text of ["One", "Two"]) queueMessage("job", { text });

  await regainSignal();

  expect(deliveredContents).toEqual(["One", "Two"]);
});

test("a refused text does not hold the next", async () => {
  failNextFrame("invalid");
  for (const text of ["One", "Two"]) queueMessage("job", { text });

  await regainSignal();

  expect(deliveredContents).toEqual(["Two"]);
});

test("a photo whose upload was cut goes by itself", async () => {
  api.post.mockRejectedValueOnce(NO_RESPONSE);
  queueMessage("job", { photo: PHOTO });

  await regainSignal();

  expect(deliveredContents).toEqual(["photo"]);
});

test("a failing photo does not hold another job's chat", async () => {
  api.post.mockRejectedValue(NO_RESPONSE);
  queueMessage("job", { photo: PHOTO });
  queueMessage("other-job", { text: "One" });

  await regainSignal();

  expect(deliveredContents).toEqual(["One"]);
});

test("the delay between attempts doubles, up to 15 seconds", async () => {
  const startTime = Date.now();
  const attemptSeconds = [];
  api.post.mockImplementation(() => {
    attemptSeconds.push((Date.now() - startTime) / SECOND);
    return Promise.reject(NO_RESPONSE);
  });
  queueMessage("job", { photo: PHOTO });

  await regainSignal();

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 30, 45, 60]);
});
