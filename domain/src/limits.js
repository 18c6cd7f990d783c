import { DAY, HOUR, MINUTE } from "./time.js";

export const NAME_LENGTH = { min: 1, max: 80 };
export const ADDRESS_LENGTH = { min: 1, max: 200 };
export const DESCRIPTION_LENGTH = { min: 10, max: 1000 };
export const NOTE_LENGTH = { max: 300 };
export const COMMENT_LENGTH = { max: 500 };
export const INQUIRY_LENGTH = { min: 1, max: 200 };
export const MESSAGE_LENGTH = { min: 1, max: 2000 };

export const RADIUS_MILES = { min: 10, max: 150, default: 50 };
export const PRICE_CENTS = { min: 100, max: 10_000_000 };
export const ETA_MINUTES = { min: 5, max: 1440 };
export const STARS = { min: 1, max: 5 };
export const PAGE_SIZE = { min: 1, max: 100, default: 20 };

export const MAX_LINE_ITEMS = 20;
export const MAX_LINE_QUANTITY = 1_000_000;
// Of a line's quantity, and of its rate in cents.
export const LINE_DECIMALS = 4;
export const MAX_REQUEST_PHOTOS = 6;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_OPEN_REQUESTS = 25;
// Changes of a provider's base and radius, counted together.
export const MAX_DAILY_AREA_CHANGES = 10;
export const MAX_DAILY_REPORTS = 20;
// From one provider on one request, withdrawn ones included.
export const MAX_QUOTES_EACH = 20;
// From one provider on one request.
export const MAX_INQUIRIES_EACH = 3;
// From all providers on one request, counting only those in their own words.
export const MAX_WAITING_TEXT_INQUIRIES = 10;
// How far the pin can move from where it was when a quote was sent.
export const MAX_PIN_DRIFT_MILES = 1;
// Each move past that distance notifies more providers.
export const MAX_RELOCATIONS = 5;
export const MAX_REQUEST_EDITS = 100;
// GET /coverage stops counting here, so that its cost does not grow with a city's providers.
export const MAX_COVERAGE_COUNT = 100;

export const QUOTING_WINDOW = { emergency: 2 * HOUR, scheduled: 48 * HOUR };
export const MAX_SCHEDULE_AHEAD = 5 * DAY;
export const NO_SHOW_GRACE = 30 * MINUTE;
export const VERIFIED_ARRIVAL_MILES = 1;
// How long after On site the trucker can call off, and how long "Nobody's here" must stand.
export const ON_SITE_WINDOW = 15 * MINUTE;
// Added to the quote's minutes: a scheduled job that is further off than that is called off free.
export const FREE_CALL_OFF_NOTICE = 12 * HOUR;
// A provider who ends the job on site earns a callout fee only within these two.
export const MAX_EARLY_ARRIVAL = HOUR;
export const MAX_PROVIDER_ENDING_FEE_CENTS = 25_000;
export const OVERDUE_AFTER = DAY;
export const CHAT_STAYS_OPEN = DAY;
export const MAX_DAILY_REQUESTS = 30;
/** A trucker's later emergencies of the day notify providers in the app only. */
export const MAX_DAILY_ALERTED_EMERGENCIES = 5;

/** How long a payment link's token and a payer's outlive their request. */
export const PAYER_TOKEN_LIFETIME = 30 * DAY;
