import { milesBetween } from "@fourways/domain/geo";
import { MapView } from "@fourways/mobile/device/map-view";
import { Ports } from "@fourways/mobile/hooks/use-ports";
import { PinMap } from "@fourways/mobile/screens/places/pin-map";
import { fireEvent, render, screen } from "@testing-library/react-native";

jest.mock("expo-constants", () => ({
  expoConfig: { extra: { hasMapsKey: { ios: true, android: true } } },
}));
// The events below have the arguments that the library's MapView.tsx passes to its props.
jest.mock("react-native-maps", () => ({ __esModule: true, default: "NativeMap" }));
// The library's own mock lacks this hook.
jest.requireMock("react-native-reanimated").useReducedMotion = () => false;

const PIN = { lat: 41.6165, lng: -90.783, source: "gps" };
const REGION = { latitude: PIN.lat, longitude: PIN.lng, latitudeDelta: 0.1, longitudeDelta: 0.2 };
const SOUTHERN_REGION = { ...REGION, latitude: 41.6 };

const place = jest.fn();
const emitMapEvent = (...event) => fireEvent(screen.UNSAFE_getByType("NativeMap"), ...event);

beforeEach(() => {
  place.mockClear();
  render(
    <Ports value={{ MapView }}>
      <PinMap picker={{ pin: PIN, jumpCount: 0, place }} marker={{ label: "Your truck" }} />
    </Ports>,
  );
  const layout = { width: 350, height: 228 };
  fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout } });
});

test("a drag on Google's map puts the pin at the map's center", () => {
  emitMapEvent("regionChangeComplete", SOUTHERN_REGION, { isGesture: true });
  expect(place).toHaveBeenCalledWith({
    lat: 41.6,
    lng: PIN.lng,
    milesAcross: expect.closeTo(10.3, 1),
  });
});

test("a drag on Apple's map, which reports no gesture, moves the pin too", () => {
  emitMapEvent("touchMove");
  emitMapEvent("regionChangeComplete", SOUTHERN_REGION, {});
  expect(milesBetween(place.mock.lastCall[0], PIN)).toBeCloseTo(1.1, 1);
});

test("the map's own animation leaves the pin alone", () => {
  emitMapEvent("regionChangeComplete", SOUTHERN_REGION, { isGesture: false });
  expect(place).not.toHaveBeenCalled();
});

test("a pinch leaves the pin alone", () => {
  emitMapEvent("regionChangeComplete", { ...REGION, longitudeDelta: 2 }, { isGesture: true });
  expect(place).not.toHaveBeenCalled();
});

test("a tap reports the width that the map was pinched to", () => {
  emitMapEvent("regionChangeComplete", { ...REGION, longitudeDelta: 2 }, { isGesture: true });
  emitMapEvent("press", { nativeEvent: { coordinate: { latitude: 41.5, longitude: -90.5 } } });
  expect(place.mock.lastCall[0].milesAcross).toBeGreaterThan(100);
});
