export { RateScreen as default } from "#src/screens/rating/rate-screen";
