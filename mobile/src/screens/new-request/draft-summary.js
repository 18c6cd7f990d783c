import { describePlace } from "@fourways/domain/address";
import { readAnswers } from "@fourways/domain/service-types/answers";
import { isCommonKey } from "@fourways/domain/service-types/common-questions";
import { factsOf } from "@fourways/domain/service-types/read-back";

import { Button } from "#src/components/button";
import { Fact } from "#src/components/facts";
import { Divider, Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { UrgencyPill } from "#src/components/status-pill";
import { Text } from "#src/components/text";
import { useServiceType } from "#src/hooks/use-service-types";
import { useDraftTimeZone } from "#src/hooks/use-time-zone";
import { getTypedWords } from "#src/screens/questions/draft-changes";
import { getDraftPlace, STEP } from "#src/state/request-draft";

/** The draft as providers will read it. With `onEdit(step)` each part has an Edit button. */
export function DraftSummary({ draft, onEdit }) {
  const type = useServiceType(draft.service_type);
  const time_zone = useDraftTimeZone(draft);
  const { answers } = readAnswers(type, draft.answers, draft.place);
  const { headline, detail } = describePlace({
    ...getDraftPlace(draft),
    answers,
    location_approximate: draft.place?.isApproximate,
  });
  // The place's own lines already say where on the road the truck is.
  const facts = factsOf(type, answers).filter((fact) => fact.private || !isCommonKey(fact.key));
  const ownWords = getTypedWords(draft, type).trim();

  const edit = (step, part) =>
    onEdit && (
      <Button
        label="Edit"
        spokenLabel={`Edit ${part}`}
        variant="link"
        style={{ justifyContent: "flex-end" }}
        onPress={() => onEdit(step)}
      />
    );

  return (
    <Panel>
      <Summary title={headline} caption={detail}>
        {edit(STEP.location, "location")}
      </Summary>
      <Divider />
      <Row justify="space-between">
        <UrgencyPill request={{ ...draft, time_zone }} />
        {edit(STEP.details, "details")}
      </Row>
      {facts.map(({ key, label, value }) => (
        <Fact key={key} label={label} value={value} />
      ))}
      {ownWords !== "" && <Text>{ownWords}</Text>}
    </Panel>
  );
}
