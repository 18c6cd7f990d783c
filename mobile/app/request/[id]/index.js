export { RequestScreen as default } from "#src/screens/request/request-screen";
