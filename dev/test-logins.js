/** The seeded accounts that one tap signs in to. The sign-in stand-in returns each `token`. */
export const TEST_LOGINS = {
  trucker: { phone: "+15635550142", token: "dev-trucker" },
  provider: { phone: "+15635550110", token: "dev-provider" },
};

export const TEST_OPERATOR = {
  channel: "email",
  address: "sam@fourways.example",
  name: "Sam Ortiz",
};
