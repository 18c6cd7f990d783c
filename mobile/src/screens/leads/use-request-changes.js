import { describeLaterFact, LOCATION_FACT } from "@fourways/domain/inquiries";
import { useState } from "react";

import { dotted } from "#src/design/format";

const MAX_LISTED_CHANGES = 3;

/**
 * A line that names the driver's edits since this lead was opened, or since its withdrawn quote was
 * sent. Undefined if there are none.
 */
export function useRequestChanges(request) {
  const [opened] = useState(request);
  const getValue = ({ facts }, key) => facts.find((fact) => fact.key === key)?.value;
  const isMoved = request.lat !== opened.lat || request.lng !== opened.lng;
  const facts = [
    ...[...request.facts, ...opened.facts].filter(
      ({ key }) => getValue(request, key) !== getValue(opened, key),
    ),
    ...(isMoved ? [LOCATION_FACT] : []),
    ...[...(request.quotes.at(-1)?.later_facts ?? [])].reverse(),
  ];

  // A reply is named and not quoted, since this text is pinned above the Send button.
  const describeChange = (fact) => describeLaterFact(fact, { ...request, inquiries: [] });
  const changes = [...new Set(facts.map(describeChange))];
  const unlistedCount = changes.length - MAX_LISTED_CHANGES;
  const text = dotted(
    ...changes.slice(0, MAX_LISTED_CHANGES),
    unlistedCount > 0 && `${unlistedCount} more`,
  );
  return text ? dotted("Updated by the driver", text) : undefined;
}
