export { RequestScreen as default } from "#src/screens/request-detail/request-screen";
