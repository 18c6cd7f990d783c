import { createNetwork } from "@fourways/mobile/device/network";
import { createApiClient } from "@fourways/mobile/services/api-client";
import { useConnection } from "@fourways/mobile/state/connection";
import { addEventListener, configure } from "@react-native-community/netinfo";

const baseUrl = "https://api.example.com";

const healthy = async () => ({ status: 204, text: async () => "" });
const unreachable = () => Promise.reject(new TypeError("Network request failed"));
const silent = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
const stallsInBody = async (...call) => ({ status: 200, text: () => silent(...call) });
// expo/fetch on Android resolves `text()` with the bytes received before an abort.
const fetchPartialBody = async (...args) => ({
  status: 200,
  text: () => silent(...args).catch(() => '{"id":'),
});

const isOnline = () => useConnection.getState().isOnline;

let api, link;
beforeEach(() => {
  jest.useFakeTimers();
  link = jest.spyOn(globalThis, "fetch").mockImplementation(healthy);
  api = createApiClient({ baseUrl, getToken: () => "token" });
  useConnection.setState({ isOnline: true });
});
afterEach(() => link.mockRestore());

test.each([null, false])("NetInfo saying %s means nothing while our API answers", async (word) => {
  createNetwork(baseUrl).onChange(api.checkConnection);
  await addEventListener.mock.lastCall[0]({ isConnected: word, isInternetReachable: word });

  expect(configure).toHaveBeenLastCalledWith({ reachabilityUrl: `${baseUrl}/health` });
  expect([link.mock.lastCall[0], isOnline()]).toEqual([`${baseUrl}/health`, true]);
});

test.each([
  ["never answers", silent],
  ["stalls within its response", stallsInBody],
  ["returns a partial body on abort", fetchPartialBody],
])("a link that %s times out after 15 seconds, then counts as offline", async (_name, behave) => {
  link.mockImplementation(behave);
  const onFailure = jest.fn();
  api.post("/requests", {}).catch(onFailure);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure.mock.lastCall[0]).toMatchObject({ status: 0, code: "timeout" });

  await jest.runAllTimersAsync();
  expect(isOnline()).toBe(false);
});

test("one dropped call is not an outage", async () => {
  link.mockImplementationOnce(unreachable);
  await expect(api.get("/me")).rejects.toMatchObject({ code: "offline" });

  await jest.runAllTimersAsync();
  expect(isOnline()).toBe(true);
});

test("a signal that is lost while a probe is under way is still noticed", async () => {
  let answer;
  link.mockImplementation(unreachable).mockReturnValueOnce(new Promise((done) => (answer = done)));
  api.checkConnection();
  await jest.advanceTimersByTimeAsync(100);

  const verdict = api.checkConnection();
  answer(healthy());
  expect(await verdict).toBe(false);
});
