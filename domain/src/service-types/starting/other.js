const FUEL = { key: "problem", is: ["fuel"] };

export const other = {
  code: "other",
  label: "Other",
  short_label: "Other",
  icon: "life-buoy",
  hint: "Jump, lockout, fuel",
  shortcut: null,
  questions: [
    {
      key: "problem",
      kind: "choice",
      label: "Problem",
      options: [
        { value: "jump_start", label: "Jump start", says: "Need a jump start" },
        { value: "lockout", label: "Lockout", says: "Locked out of the cab" },
        { value: "fuel", label: "Fuel or DEF", says: "Ran a tank dry" },
        { value: "load_shift", label: "Load shift", says: "The load has shifted" },
        { value: "welding", label: "Welding", says: "Need a welder" },
        { value: "something_else", label: "Something else", says: "Need a hand with the truck" },
      ],
    },
    {
      key: "volts",
      kind: "choice",
      label: "System",
      prompt: "12 or 24 volts?",
      when: { key: "problem", is: ["jump_start"] },
      options: [
        { value: "v12", label: "12 volts" },
        { value: "v24", label: "24 volts" },
      ],
      says: "at {}",
    },
    {
      key: "fluid",
      kind: "choice",
      label: "Out of",
      prompt: "Which one?",
      when: FUEL,
      options: [
        { value: "diesel", label: "Diesel", says: "diesel" },
        { value: "def", label: "DEF" },
      ],
      says: "and need {}",
    },
    {
      key: "gallons",
      kind: "number",
      label: "Amount",
      prompt: "How much?",
      when: FUEL,
      unit: "gal",
      spellings: ["gals", "gallon", "gallons", "g"],
      min: 1,
      max: 300,
      decimals: 1,
      example: 25,
      suggestions: [5, 20, 50],
      says: "Bring {}",
    },
  ],
  presets: [
    { key: "service", label: "Service" },
    { key: "fuel", label: "Fuel or DEF", unit: "gal", quantity_from: "gallons" },
  ],
};
