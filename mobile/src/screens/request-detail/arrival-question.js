import { getAbsenceDeadline, getNoShowTime } from "@fourways/domain/endings";
import { formatMoney } from "@fourways/domain/money";
import { hasPassed } from "@fourways/domain/time";

import { Button } from "#src/components/button";
import { Column } from "#src/components/layout";
import { ListRow, Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { formatJobMoment } from "#src/design/format";
import { useIsOffline } from "#src/hooks/use-connection";
import { useAnswerArrival } from "#src/hooks/use-job-step";
import { useNow } from "#src/hooks/use-now";
import { getLeadingCard } from "#src/screens/request/leading-card";

/** What a trucker who answered "Nobody's here" can do next, and from when. */
function describeWayOut(request, now) {
  const noShowTime = getNoShowTime(request);
  const time = noShowTime ?? getAbsenceDeadline(request);
  const option = noShowTime ? "report a no-show and pay nothing" : "still call off the job";
  if (hasPassed(time, now)) return `If they haven't turned up, you can ${option}.`;
  return `If they aren't there by ${formatJobMoment(time, request, now)}, you can ${option}.`;
}

function getWords(request, now) {
  const name = request.provider.business_name;
  if (request.absence_reported_at) {
    return {
      title: "You said nobody's here",
      caption: `We told ${name} at ${formatJobMoment(request.absence_reported_at, request, now)}`,
      message: describeWayOut(request, now),
      yesLabel: "They're here, start work",
    };
  }
  return {
    title: `Is ${name} with you?`,
    caption: `They marked On site at ${formatJobMoment(request.arrived_at, request, now)}`,
    message: `Say yes only when you see them. After that you can't call off this ${formatMoney(request.total_cents)} job.`,
    yesLabel: "Yes, start work",
  };
}

/** Asks the trucker whether a provider who marked On site is there, and then shows the answer. */
export function ArrivalQuestion({ request }) {
  const answer = useAnswerArrival(request.id);
  const isOffline = useIsOffline();
  const now = useNow();
  const isLeading = getLeadingCard(request, "trucker") === "status";

  if (request.work_authorized_at) {
    return (
      <ListRow
        leading={isLeading}
        tone="success"
        icon="check"
        iconTone="success"
        title="Work authorized"
        caption={`You said yes at ${formatJobMoment(request.work_authorized_at, request, now)}`}
      />
    );
  }

  const isAbsent = Boolean(request.absence_reported_at);
  const { title, caption, message, yesLabel } = getWords(request, now);
  const getAnswerProps = (isPresent) => ({
    busy: answer.isPending && answer.variables === isPresent,
    disabled: answer.isPending,
    offline: isOffline,
    guardKey: `${isAbsent}/${isLeading}`,
    onPress: () => answer.mutate(isPresent),
  });

  return (
    <Panel leading={isLeading} tone={isLeading && "amber"}>
      <Summary icon="map-pin-check" iconTone="amber" title={title} caption={caption} />
      <Text tone="soft">{message}</Text>
      <Column gap="xs">
        <Button
          label={yesLabel}
          icon="check"
          variant={isLeading && !isAbsent ? "primary" : "secondary"}
          {...getAnswerProps(true)}
        />
        {!isAbsent && (
          <Button
            label="Nobody's here"
            variant="secondary"
            size="compact"
            {...getAnswerProps(false)}
          />
        )}
      </Column>
      <ErrorNotice error={answer.error} />
    </Panel>
  );
}
