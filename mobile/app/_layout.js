export { RootLayout as default } from "#src/screens/shell/root-layout";
export { CrashScreen as ErrorBoundary } from "#src/screens/shell/dead-end-screens";
