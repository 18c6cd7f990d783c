import { act, render } from "@testing-library/react-native";
import Constants from "expo-constants";
import { router } from "expo-router";
import { AppRegistry, Linking } from "react-native";

import { enter, sees, tapOn } from "./support/phone.js";

let RootComponent;
beforeAll(() => {
  Object.assign(Constants.expoConfig, JSON.parse(process.env.APP_CONFIG));
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../mobile/index.js");
  RootComponent = registerComponent.mock.lastCall[1]();
});

test("the production entry point starts on its real ports, and reaches the configured API", async () => {
  render(<RootComponent />);

  await tapOn("Sign in");
  await enter("Phone number", "(563) 555-0199");
  await tapOn("Send code");
  await enter("Code", "000000");
  await sees("Sign-in failed");
});

test("the production app has no sitemap route", async () => {
  render(<RootComponent />);
  await sees("Sign in");

  act(() => router.push("/_sitemap"));

  await sees("This road doesn't go through");
});

test("sign-in links to the operator's terms", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  render(<RootComponent />);

  await tapOn("Sign in");
  await tapOn("Terms of Service");

  expect(openURL).toHaveBeenCalledWith("https://fourways.example/terms");
});
