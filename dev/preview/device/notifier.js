// Tests and the stage set `dev/push` to JSON `{ status, answer }`: where the permission stands,
// and what the person would say when asked. It is granted unless they do.
const KEY = "dev/push";

const read = () => ({
  status: "granted",
  answer: "granted",
  ...JSON.parse(sessionStorage.getItem(KEY)),
});

async function settle(status) {
  sessionStorage.setItem(KEY, JSON.stringify({ ...read(), status }));
  return status;
}

export const notifier = {
  permission: async () => read().status,
  requestPermission: () => settle(read().answer),
  openSettings: () => settle("granted"),
  // A browser tab has no tray.
  show: async () => {},
  onOpen: () => () => {},
};
