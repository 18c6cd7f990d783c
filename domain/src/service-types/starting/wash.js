const WASHOUT = { key: "problem", is: ["washout", "food_grade"] };

export const wash = {
  code: "wash",
  label: "Truck wash",
  short_label: "Wash",
  icon: "droplets",
  hint: "Washout, exterior",
  shortcut: null,
  questions: [
    {
      key: "problem",
      kind: "choice",
      label: "Wash",
      options: [
        { value: "washout", label: "Trailer washout", says: "Need a washout" },
        { value: "food_grade", label: "Food-grade washout", says: "Need a food-grade washout" },
        { value: "tractor", label: "Tractor", says: "Need the tractor washed" },
        { value: "both", label: "Tractor and trailer", says: "Need the whole rig washed" },
      ],
    },
    {
      key: "trailer_type",
      kind: "choice",
      label: "Trailer",
      prompt: "What kind of trailer?",
      when: { key: "problem", is: ["washout", "food_grade", "both"] },
      options: [
        { value: "dry_van", label: "Dry van", says: "dry van" },
        { value: "reefer", label: "Reefer", says: "reefer" },
        { value: "flatbed", label: "Flatbed", says: "flatbed" },
        { value: "tanker", label: "Tanker", says: "tanker" },
        { value: "hopper", label: "Hopper", says: "hopper" },
        { value: "livestock", label: "Livestock", says: "livestock trailer" },
      ],
      says: "Pulling a {}",
    },
    {
      key: "empty",
      kind: "yes_no",
      label: "Empty",
      prompt: "Is it empty?",
      when: WASHOUT,
      says_yes: "It's empty",
      says_no: "It isn't empty yet",
    },
    {
      key: "last_cargo",
      kind: "text",
      label: "Last cargo",
      when: WASHOUT,
      example: "frozen chicken",
      says: "Last load was {}",
    },
  ],
  presets: [
    { key: "washout", label: "Washout" },
    { key: "sanitizing", label: "Sanitizing" },
    { key: "exterior", label: "Exterior wash" },
  ],
};
