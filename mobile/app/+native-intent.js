export { redirectSystemPath } from "#src/screens/shell/system-links";
