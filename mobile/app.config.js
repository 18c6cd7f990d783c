export default {
  name: "Fourways",
  slug: "fourways",
  scheme: "fourways",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  plugins: ["expo-router"],
  extra: { apiUrl: process.env.API_URL },
};
