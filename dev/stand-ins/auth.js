import { TEST_LOGINS } from "../test-logins.js";

const PROVIDER_ID = "00000000-0000-4000-8000-000000000002";

const PROFILES = {
  trucker: {
    id: "00000000-0000-4000-8000-000000000001",
    display_name: "Dana Reyes",
    truck_unit: "Unit 4471 · Cascadia",
    provider: null,
  },
  provider: {
    id: PROVIDER_ID,
    display_name: "Quad Cities Tire",
    truck_unit: null,
    provider: {
      user_id: PROVIDER_ID,
      business_name: "Quad Cities Tire",
      service_types: ["tire", "towing"],
      base_lat: 41.5236,
      base_lng: -90.5776,
      base_address: "Davenport, IA",
      radius_miles: 50,
      callout_fee_cents: 12_500,
      available: true,
      rating_avg: 4.8,
      rating_count: 126,
      payout_account_ref: null,
    },
  },
};

/** Stands in for the phone's auth port: any code signs in as the fixed user of `role`. */
export function createFixedAuth(role) {
  const { phone, token } = TEST_LOGINS[role];
  const user = {
    ...PROFILES[role],
    role,
    phone,
    identity: { channel: "phone", address: phone },
    push_token: null,
    alerts_enabled: true,
    created_at: "2027-01-01T00:00:00.000Z",
  };
  return {
    requestCode: async () => {},
    signIn: async () => ({ token, user }),
    signOut: async () => {},
  };
}
