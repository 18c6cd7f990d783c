import { receiveNotification } from "@fourways/mobile/services/notification-cache";
import { createQueryClient } from "@fourways/mobile/services/query-cache";
import { queryKeys } from "@fourways/mobile/services/query-keys";

const createNotification = (id, fields) => ({
  id,
  type: "message",
  request_id: "request-id",
  read: false,
  created_at: `2027-01-09T08:00:0${id}.000Z`,
  ...fields,
});

beforeEach(() => jest.useFakeTimers());

/** Returns the cached first page after a list of `items` has received `notification`. */
function receiveInto(items, notification) {
  const queryClient = createQueryClient();
  const page = { items, unread: items.filter(({ read }) => !read).length };
  queryClient.setQueryData(queryKeys.notifications, { pages: [page], pageParams: [null] });
  receiveNotification(queryClient, notification);
  return queryClient.getQueryData(queryKeys.notifications).pages[0];
}

test("a notification from the socket is listed first and counted", () => {
  const [older, newer] = [1, 2].map((id) => createNotification(id, { type: "status_changed" }));

  expect(receiveInto([older], newer)).toEqual({ items: [newer, older], unread: 2 });
});

test("a notification that was already fetched is counted once", () => {
  const notification = createNotification(1);

  expect(receiveInto([notification], notification)).toEqual({ items: [notification], unread: 1 });
});

test.each([false, true])("a chat's notification replaces its previous one (read: %s)", (read) => {
  const newer = createNotification(2);

  const page = receiveInto([createNotification(1, { read })], newer);

  expect(page).toEqual({ items: [newer], unread: 1 });
});

test("a chat's delayed notification does not replace a later one", () => {
  const newer = createNotification(2, { read: true });

  expect(receiveInto([newer], createNotification(1))).toEqual({ items: [newer], unread: 0 });
});

test("a notification does not hide that the list's refresh failed", async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.notifications;
  queryClient.setQueryData(queryKey, { pages: [{ items: [], unread: 0 }] }, { updatedAt: 1 });
  await queryClient.prefetchQuery({ queryKey, queryFn: () => Promise.reject({ status: 429 }) });

  receiveNotification(queryClient, createNotification(1));

  expect(queryClient.getQueryState(queryKey).status).toBe("error");
});
