export { VerificationScreen as default } from "#src/screens/verification/verification-screen";
