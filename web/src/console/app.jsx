export { SignInPage as App } from "./shell/sign-in-page.jsx";
