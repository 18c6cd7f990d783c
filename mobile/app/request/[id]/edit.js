export { EditRequestScreen as default } from "#src/screens/edit-request/edit-request-screen";
