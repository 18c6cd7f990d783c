import { describeLaterFact } from "@fourways/domain/inquiries";

import { Column } from "#src/components/layout";
import { Text } from "#src/components/text";
import { dotted } from "#src/design/format";
import { useServiceType } from "#src/hooks/use-service-types";

/** What a quote supplies, such as a new or a used tire, and which facts came after its price. */
export function QuoteNotes({ request, quote }) {
  const { grades } = useServiceType(request.service_type);
  const grade = quote.grade_label ?? (grades && `${grades.label} not stated`);
  const laterFacts = dotted(...quote.later_facts.map((fact) => describeLaterFact(fact, request)));
  if (!grade && !laterFacts) return null;

  return (
    <Column gap="xxs">
      {grade && (
        <Text variant="caption" weight="semibold" tone={quote.grade_label ? "text" : "muted"}>
          {grade}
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
