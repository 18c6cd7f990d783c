export { LeadsScreen as default } from "#src/screens/leads/leads-screen";
