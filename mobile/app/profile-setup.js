export { ProfileSetupScreen as default } from "#src/screens/onboarding/profile-setup-screen";
