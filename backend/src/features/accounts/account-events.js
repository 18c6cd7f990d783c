/** Has every phone of these users refetch. `change` is one of the `account` event's values. */
export const publishAccountChange = ({ events }, userIds, change = "account") =>
  events.publish(userIds, { type: "account", change });
