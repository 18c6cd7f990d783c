import { milesBetween } from "@fourways/domain/geo";
import { PlainMap } from "@fourways/mobile/components/plain-map";
import { frameOfPoints, toScreen } from "@fourways/mobile/design/map-frame";
import { colors } from "@fourways/mobile/design/tokens";
import { MapView } from "@fourways/mobile/device/map-view";
import { Ports } from "@fourways/mobile/hooks/use-ports";
import { MapCard } from "@fourways/mobile/screens/places/map-card";
import { openDirections } from "@fourways/mobile/services/directions";
import { pinFromMatch, pinMovedTo } from "@fourways/mobile/services/pin";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import NativeMap, { Circle as NativeCircle } from "react-native-maps";
import { Circle as SvgCircle } from "react-native-svg";

jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasMapsKey: {} } } }));
// Reanimated's own mock omits this hook.
jest.requireMock("react-native-reanimated").useReducedMotion = () => true;

const WALCOTT = { lat: 41.6165, lng: -90.783 };
const SIZE = { width: 350, height: 170 };

test("with no Maps key and no drag, a tap still places the pin", () => {
  const onPlace = jest.fn();
  render(
    <Ports value={{ MapView: PlainMap }}>
      <MapCard markers={[{ id: "pin", ...WALCOTT }]} milesAcross={10} onPlace={onPlace} />
    </Ports>,
  );
  fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout: SIZE } });

  const rightEdge = { locationX: SIZE.width, locationY: SIZE.height / 2 };
  fireEvent.press(screen.getByLabelText("Place the pin"), { nativeEvent: rightEdge });

  const [placed] = onPlace.mock.lastCall;
  expect(placed.lng).toBeGreaterThan(WALCOTT.lng);
  expect(milesBetween(placed, WALCOTT)).toBeCloseTo(5);
});

test("the phone's own map draws a rough area as an amber circle", () => {
  render(
    <Ports value={{ MapView }}>
      <MapCard circle={{ ...WALCOTT, miles: 2.5, isRough: true }} />
    </Ports>,
  );
  fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout: SIZE } });
  if (Platform.OS === "ios")
    act(() => screen.UNSAFE_getByType(NativeMap).children[0].props.onMapReady());

  // With no Maps key, Android has the plain map.
  const [type, colorProp] = Platform.select({
    ios: [NativeCircle, "strokeColor"],
    android: [SvgCircle, "stroke"],
  });
  expect(screen.UNSAFE_getAllByType(type).at(-1).props[colorProp]).toBe(colors.amber);
});

test("a map shows every marker, and none under its badge", () => {
  const corner = { width: 140, height: 64 };
  for (const [north, east] of [
    [0, 0],
    [0.1, 0.4],
    [1.5, 0.1],
    [-0.01, 2],
    [-2, -2],
  ]) {
    const points = [WALCOTT, { lat: WALCOTT.lat + north, lng: WALCOTT.lng + east }];
    const frame = frameOfPoints(SIZE, points, { milesAcross: 20, corner });

    for (const { x, y } of points.map((point) => toScreen(frame, point))) {
      expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(30);
      expect(x < SIZE.width - corner.width || y > corner.height).toBe(true);
    }
  }
});

describe("a map of a moving truck", () => {
  const MapView = jest.fn(() => null);
  const getMapProps = () => MapView.mock.lastCall[0];
  const createMap = (degreesEast) => (
    <Ports value={{ MapView }}>
      <MapCard isLive markers={[WALCOTT, { ...WALCOTT, lng: WALCOTT.lng + degreesEast }]} />
    </Ports>
  );

  let firstFrame;
  beforeEach(() => {
    render(createMap(0.4));
    fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout: SIZE } });
    firstFrame = getMapProps().frame;
  });

  test("keeps its frame while the truck covers half the way", () => {
    for (const degreesEast of [0.41, 0.35, 0.3, 0.2]) screen.rerender(createMap(degreesEast));
    expect(getMapProps().frame).toBe(firstFrame);
  });

  test("zooms out for a truck that would leave it", () => {
    screen.rerender(createMap(0.6));
    expect(getMapProps().frame.scale).toBeLessThan(firstFrame.scale);
  });

  test("stays where a finger put it, until Recenter", () => {
    act(() => getMapProps().onMove());
    screen.rerender(createMap(0.05));
    expect(getMapProps().frame).toBe(firstFrame);

    fireEvent.press(screen.getByLabelText("Recenter the map"));
    expect(getMapProps().frame.scale).toBeGreaterThan(firstFrame.scale);
  });
});

test("a typed address stays with its pin around town, and no further", () => {
  const as_typed = "12 Elm St, Walcott, IA";
  const pin = pinFromMatch({ ...WALCOTT, address: "Walcott, IA", approximate: true, as_typed });

  expect(pinMovedTo({ lat: 41.6, lng: -90.7 }, pin).address).toBe(as_typed);
  expect(pinMovedTo({ lat: 41.6, lng: -91.5 }, pin).address).toBeNull();
});

test("a pin stays approximate until it is placed on a close map", () => {
  const firstPin = pinMovedTo({ ...WALCOTT, milesAcross: 3000 });

  expect(pinMovedTo({ ...WALCOTT, milesAcross: 250 }, firstPin).isApproximate).toBe(true);
  expect(pinMovedTo({ ...WALCOTT, milesAcross: 5 }, firstPin).isApproximate).toBe(false);
});

test("directions go to the coordinates, in a browser if the maps app is gone", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("No such app"));

  await openDirections(WALCOTT);

  expect(openURL.mock.calls.flat()).toEqual([
    expect.stringMatching(/^(maps|geo):.*=41\.616500,-90\.783000/),
    expect.stringMatching(/^https:.*=41\.616500,-90\.783000$/),
  ]);
});
