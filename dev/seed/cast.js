import { TEST_LOGINS } from "../test-logins.js";

// Every name is made up, and every number is in the range kept for fiction.

const shop = (
  business_name,
  phone,
  service_types,
  [base_lat, base_lng, base_address],
  callout,
) => ({
  role: "provider",
  business_name,
  phone,
  service_types,
  base_lat,
  base_lng,
  base_address,
  callout_fee_cents: callout * 100 || null,
});

export const SHOPS = {
  quadCities: shop(
    "Quad Cities Tire",
    TEST_LOGINS.provider.phone,
    ["towing", "mechanical", "tire", "wash", "hose", "other"],
    [41.5601, -90.6203, "Davenport, IA"],
    125,
  ),
  exit284: shop(
    "Exit 284 Road Service",
    "+15635550111",
    ["tire", "mechanical", "other"],
    [41.6102, -90.7791, "Walcott, IA"],
    0,
  ),
  bigRiver: shop(
    "Big River Heavy Wrecker",
    "+13095550112",
    ["towing", "other"],
    [41.4901, -90.5702, "Rock Island, IL"],
    200,
  ),
  mudCreek: shop(
    "Mud Creek Diesel",
    "+15635550113",
    ["mechanical", "hose", "tire"],
    [41.5889, -91.0168, "Wilton, IA"],
    95,
  ),
  brightRig: shop(
    "Bright Rig Mobile Wash",
    "+15635550114",
    ["wash"],
    [41.6581, -90.5846, "Eldridge, IA"],
    0,
  ),
  crimpline: shop(
    "Crimpline Hose & Air",
    "+15635550115",
    ["hose"],
    [41.4245, -91.0432, "Muscatine, IA"],
    80,
  ),
};

// Exit 284 has just joined.
export const VERIFIED_SHOPS = Object.keys(SHOPS).filter((name) => name !== "exit284");

const driver = (display_name, phone, truck_unit) => ({
  role: "trucker",
  display_name,
  phone,
  truck_unit,
});

export const DRIVERS = {
  dana: driver("Dana Reyes", TEST_LOGINS.trucker.phone, "Unit 4471 · Cascadia"),
  oleg: driver("Oleg Marchenko", "+17735550143", "Unit 208 · VNL 860"),
  tasha: driver("Tasha Whitlow", "+14025550144", "Unit 77 · T680"),
  marcus: driver("Marcus Bell", "+13125550145", "Unit 1190 · Cascadia"),
  lena: driver("Lena Fischer", "+16085550146", "Unit 32 · 579"),
  ray: driver("Ray Okonkwo", "+15055550147", "Unit 615 · Anthem"),
};
