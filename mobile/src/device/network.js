import { addEventListener, configure } from "@react-native-community/netinfo";

/**
 * The network port. `onChange(listener)` hints that the connection is worth checking, and returns a
 * function that stops. What the system believes is not passed on, since it is often wrong.
 */
export function createNetwork(apiUrl) {
  // Left alone, NetInfo would probe an address of Google's.
  configure({ reachabilityUrl: `${apiUrl}/health` });
  return { onChange: (listener) => addEventListener(() => listener()) };
}
