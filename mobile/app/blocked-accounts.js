export { BlockedAccountsScreen as default } from "#src/screens/reports/blocked-accounts-screen";
