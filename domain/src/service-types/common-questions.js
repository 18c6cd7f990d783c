const HIGHWAY = { key: "highway", kind: "text", label: "Highway", example: "I-80" };

const DIRECTION = {
  key: "direction",
  kind: "choice",
  label: "Direction",
  options: [
    { value: "northbound", label: "Northbound" },
    { value: "southbound", label: "Southbound" },
    { value: "eastbound", label: "Eastbound" },
    { value: "westbound", label: "Westbound" },
  ],
};

const MILE_MARKER = {
  key: "mile_marker",
  kind: "number",
  label: "Mile marker",
  spellings: ["mm", "mp", "mi", "mile", "marker", "mile marker", "milepost", "mile post", "#"],
  min: 0,
  max: 1500,
  decimals: 3,
  example: 284,
};

const ROAD_POSITION = {
  key: "road_position",
  kind: "choice",
  label: "Stopped",
  options: [
    { value: "shoulder", label: "Shoulder" },
    { value: "ramp", label: "Ramp" },
    { value: "lot", label: "Lot" },
    { value: "lane", label: "In a lane" },
  ],
};

export const ROAD_QUESTIONS = [HIGHWAY, DIRECTION, MILE_MARKER, ROAD_POSITION];

export const isRoadQuestion = (question) => ROAD_QUESTIONS.includes(question);

export const isRoadKey = (key) => ROAD_QUESTIONS.some((question) => question.key === key);

export const pickRoadAnswers = (answers) =>
  Object.fromEntries(Object.entries(answers).filter(([key]) => isRoadKey(key)));

/** `answers` without those that describe the truck's previous position. */
export const omitRoadAnswers = (answers) =>
  Object.fromEntries(Object.entries(answers).filter(([key]) => !isRoadKey(key)));

/** For the receipt. Only the two parties of a job see the answers. */
const CARRIER_QUESTIONS = [
  { key: "trailer_number", kind: "text", label: "Trailer number", folded: true, private: true },
  { key: "po_number", kind: "text", label: "PO number", folded: true, private: true },
];

/** Every type takes these. They are facts, but no part of the description or the summary. */
const COMMON_QUESTIONS = [...ROAD_QUESTIONS, ...CARRIER_QUESTIONS];

/** A definition's own `highway` question, which 1.0 allowed, replaces the common one. */
export const isReservedKey = (key) => key !== HIGHWAY.key && isCommonKey(key);

export const listQuestions = ({ questions }) => [
  ...questions,
  ...COMMON_QUESTIONS.filter(({ key }) => !questions.some((question) => question.key === key)),
];

export const isCommonKey = (key) => COMMON_QUESTIONS.some((question) => question.key === key);
