import { render } from "@testing-library/react-native";
import Constants from "expo-constants";
import { AppRegistry } from "react-native";

import appConfig from "../../mobile/app.config.js";
import { enter, sees, tapOn } from "./support/phone.js";

test("the production entry point starts on its real ports, and reaches the configured API", async () => {
  Object.assign(Constants.expoConfig, appConfig);
  const register = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("../../mobile/index.js");
  const Root = register.mock.lastCall[1]();

  render(<Root />);

  await tapOn("Sign in");
  await enter("Phone number", "(563) 555-0199");
  await tapOn("Send code");
  await enter("Code", "000000");
  await sees("Sign-in failed");
});
