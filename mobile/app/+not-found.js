export { NotFoundScreen as default } from "#src/screens/shell/dead-end-screens";
