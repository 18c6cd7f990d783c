import { Button } from "@fourways/mobile/components/button";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

let onPress;
beforeEach(() => {
  jest.useFakeTimers();
  onPress = jest.fn();
});

const createButton = (guardKey) => <Button label="Approve" guardKey={guardKey} onPress={onPress} />;

function pressAfter(milliseconds) {
  act(() => jest.advanceTimersByTime(milliseconds));
  fireEvent.press(screen.getByLabelText("Approve"));
}

test("a guarded button ignores a press just after it appears", () => {
  render(createButton("$40"));
  pressAfter(600);

  expect(onPress).not.toHaveBeenCalled();
});

test("a guarded button takes a press after a second", () => {
  render(createButton("$40"));
  pressAfter(1000);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a guarded button ignores a press just after its terms change", () => {
  render(createButton("$40"));
  act(() => jest.advanceTimersByTime(5000));

  screen.rerender(createButton("$390"));
  pressAfter(600);

  expect(onPress).not.toHaveBeenCalled();
});

test("a button that is enabled again passes false, since Android ignores undefined", () => {
  render(<Button label="Approve" busy onPress={onPress} />);
  screen.rerender(createButton());

  expect(screen.getByLabelText("Approve").props.accessibilityState.disabled).toBe(false);
});
