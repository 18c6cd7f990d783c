/** Has every phone of these users fetch its account again. */
export const publishAccountChange = ({ events }, userIds) =>
  events.publish(userIds, { type: "account" });
