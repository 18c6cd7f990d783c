export { WelcomeScreen as default } from "#src/screens/onboarding/welcome-screen";
