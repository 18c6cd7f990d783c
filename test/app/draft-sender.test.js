import { HOUR, MINUTE } from "@fourways/domain/time";
import { getPinAnchor, pinFromFix, pinMovedTo } from "@fourways/mobile/services/pin";
import { startDraftSender } from "@fourways/mobile/services/send-draft";
import { useConnection } from "@fourways/mobile/state/connection";
import { confirmPlace, submitDraft } from "@fourways/mobile/state/draft-submission";
import { startDraft, STEP, useRequestDraft } from "@fourways/mobile/state/request-draft";

const WALCOTT = { lat: 41.6165, lng: -90.783, accuracy: 5 };
const FAR_NORTH = { ...WALCOTT, lat: 42.036 };
const TYPED_PLACE = { ...WALCOTT, address: "Walcott, IA", source: "search" };
const PHOTO = { id: "5b0f6f0e-9d0c-4c53-8a55-0e6d5c1f7a11", storage_key: "key", status: "waiting" };

let api, location, onSaved, stopSender;

const advanceTimers = (milliseconds = MINUTE) => jest.advanceTimersByTimeAsync(milliseconds);
const getSubmission = () => useRequestDraft.getState().submission;

beforeEach(() => {
  jest.useFakeTimers();
  useConnection.setState({ isOnline: true });
  useRequestDraft.close();
  api = { post: jest.fn(async () => ({})), checkConnection: async () => true };
  location = { currentPosition: jest.fn(async () => WALCOTT) };
  onSaved = jest.fn(useRequestDraft.close);
  stopSender = startDraftSender({ api, location }, onSaved);
});
afterEach(() => stopSender());

function submitTow({ place = pinFromFix(WALCOTT), ...fields } = {}) {
  const description = "Engine quit on the shoulder.";
  startDraft({ step: STEP.review, service_type: "towing", description, place, ...fields });
  submitDraft(getPinAnchor(place));
  return advanceTimers();
}

async function submitOffline(fields, offlineDuration) {
  useConnection.setState({ isOnline: false });
  await submitTow(fields);
  await advanceTimers(offlineDuration);
  useConnection.setState({ isOnline: true });
  await advanceTimers();
}

describe("when the phone is 29 miles from the pin", () => {
  beforeEach(() => location.currentPosition.mockResolvedValue(FAR_NORTH));

  test("a GPS pin is not posted, and the trucker is asked", async () => {
    await submitTow();

    expect(api.post).not.toHaveBeenCalled();
    expect(getSubmission().movedTo).toEqual(FAR_NORTH);
  });

  test("a GPS pin that was adjusted by hand is not posted either", async () => {
    await submitTow({ place: pinMovedTo({ ...WALCOTT, lat: 41.617 }, pinFromFix(WALCOTT)) });

    expect(api.post).not.toHaveBeenCalled();
  });

  test("the original spot is posted once it is confirmed", async () => {
    await submitTow();

    confirmPlace();
    await advanceTimers();

    expect(api.post.mock.calls[0][1].lat).toBe(WALCOTT.lat);
  });

  test("an emergency at a typed place is held after waiting for hours", async () => {
    await submitOffline({ place: TYPED_PLACE }, 3 * HOUR);

    expect(api.post).not.toHaveBeenCalled();
  });
});

test("a GPS that never responds does not hold the request", async () => {
  location.currentPosition.mockReturnValue(new Promise(() => {}));

  await submitTow();

  expect(onSaved).toHaveBeenCalledTimes(1);
});

test("a submitted draft's photo is retried after a 500", async () => {
  api.post.mockRejectedValueOnce({ status: 500, message: "Something went wrong." });

  await submitOffline({ photos: [PHOTO] });

  expect(onSaved).toHaveBeenCalledTimes(1);
});

test("a refused photo is not retried", async () => {
  api.post.mockRejectedValue({ status: 422, message: "Send a JPEG." });

  await submitOffline({ photos: [PHOTO] });

  expect(api.post).toHaveBeenCalledTimes(1);
});
