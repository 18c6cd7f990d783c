export { NewRequestScreen as default } from "#src/screens/new-request/new-request-screen";
