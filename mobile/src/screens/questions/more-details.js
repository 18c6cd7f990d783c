import { useState } from "react";

import { Disclosure } from "#src/components/disclosure";

import { Question } from "./question.js";

/** The questions that seldom change a price. It opens by itself when one of them has an error. */
export function MoreDetails({ states }) {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen && states.some((state) => state.error)) setOpen(true);
  const answered = states.filter((state) => state.answer !== undefined).length;

  return (
    <Disclosure
      label="More details"
      caption={answered > 0 ? `${answered} added` : "Optional"}
      isOpen={isOpen}
      onChange={setOpen}
    >
      {states.map((state) => (
        <Question key={state.question.key} state={state} />
      ))}
    </Disclosure>
  );
}
