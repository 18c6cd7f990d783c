export { SignInScreen as default } from "#src/screens/onboarding/sign-in-screen";
