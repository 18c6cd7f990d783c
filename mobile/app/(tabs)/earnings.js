export { EarningsScreen as default } from "#src/screens/earnings/earnings-screen";
