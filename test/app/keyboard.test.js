import { Screen } from "@fourways/mobile/components/screen";
import { Sheet } from "@fourways/mobile/components/sheet";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { KeyboardAwareScrollView, KeyboardEvents } from "react-native-keyboard-controller";

jest.mock("@fourways/mobile/components/overlay", () => ({ Overlay: ({ children }) => children }));
jest.mock("react-native-safe-area-context", () => ({
  useSafeAreaInsets: () => ({ top: 47, bottom: 34 }),
}));

// The library's mock omits this method of the real component.
const assureFocusedInputVisible = jest.fn();
Object.assign(KeyboardAwareScrollView.prototype, { assureFocusedInputVisible });

const FOOTER = <Text>Save</Text>;
const getScrollProps = () => screen.UNSAFE_getByType(KeyboardAwareScrollView).props;
const resizeFooter = (height) =>
  fireEvent(screen.getByText("Save"), "layout", { nativeEvent: { layout: { height } } });

beforeEach(() => jest.clearAllMocks());

test.each([
  ["a screen", <Screen key="screen" footer={FOOTER} />],
  ["a sheet", <Sheet key="sheet" title="Add a card" footer={FOOTER} />],
])("%s keeps its focused input above a footer that grows", (_name, element) => {
  render(element);
  resizeFooter(160);
  expect(getScrollProps().bottomOffset).toBeGreaterThan(160);
});

test("a sheet scrolls to its input only once the keyboard is open, and only on iOS", () => {
  render(<Sheet title="Add a card" footer={FOOTER} />);
  expect(getScrollProps().enabled).toBe(false);

  const listeners = Object.fromEntries(KeyboardEvents.addListener.mock.calls);
  act(() => listeners.keyboardDidShow({ height: 336 }));

  expect(assureFocusedInputVisible).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
});
