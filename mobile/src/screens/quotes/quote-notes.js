import { describeLaterFact } from "@fourways/domain/inquiries";

import { Column } from "#src/components/layout";
import { Text } from "#src/components/text";
import { dotted } from "#src/design/format";
import { useServiceType } from "#src/hooks/use-service-types";

/** A quote's `marks`, such as Soonest, its grade, and which facts came after its price. */
export function QuoteNotes({ request, quote, marks = [] }) {
  const { grades } = useServiceType(request.service_type);
  const grade = quote.grade_label ?? (grades && `${grades.label} not stated`);
  const laterFacts = dotted(...quote.later_facts.map((fact) => describeLaterFact(fact, request)));
  const highlights = dotted(...marks, grade);
  if (!highlights && !laterFacts) return null;

  return (
    <Column gap="xxs">
      {highlights !== "" && (
        <Text variant="caption" weight="semibold" tone="text">
          {highlights}
        </Text>
      )}
      {laterFacts !== "" && (
        <Text variant="caption" tone="amber">
          {dotted("Added after this quote", laterFacts)}
        </Text>
      )}
    </Column>
  );
}
