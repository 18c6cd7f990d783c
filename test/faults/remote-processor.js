import { systemClock } from "@fourways/backend/platform/context";

/**
 * The PROCESSOR_MODULE of a server under test. Like a real processor, the stand-in is at the far
 * end of a connection, and carries on with a call after its caller has died.
 */
export default function connect(env) {
  // This is the one module of ours that the process loads, so it also sets the clock ahead.
  systemClock.now = () => new Date(Date.now() + Number(env.CLOCK_AHEAD));

  const remote = (method) => async (args) => {
    const response = await fetch(`${env.PROCESSOR_URL}/port/${method}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(args),
    });
    if (!response.ok) throw new Error(`The processor answered ${response.status}.`);
    return response.json();
  };
  return Object.fromEntries(env.PROCESSOR_METHODS.split(",").map((name) => [name, remote(name)]));
}
