import { getMinutesLate } from "@fourways/domain/endings";
import { milesBetween } from "@fourways/domain/geo";
import { formatJobTime } from "@fourways/domain/job-time";
import { isAwaitingArrival } from "@fourways/domain/lifecycle";
import { formatMoney } from "@fourways/domain/money";
import { formatPhone } from "@fourways/domain/phone";
import { formatMinutes } from "@fourways/domain/time";
import { describePositionAge } from "@fourways/domain/tracking";
import { dotted, formatMiles } from "@fourways/mobile/design/format";
import { Ban, Check, Phone, Wrench } from "lucide-react";

import { Summary } from "#pay/components/rows.jsx";

const ENDING_TITLES = {
  cancel: "The driver cancelled",
  call_off: "The driver called off the job",
  no_show: "The driver reported a no-show",
  truck_gone: "The provider couldn't find the truck",
  cannot_repair: "The provider couldn't do the repair",
  back_out: "The provider backed out",
  operator_cancel: "Fourways cancelled the job",
};

function describeApproach(request, name, formatTime, now) {
  const minutesLate = getMinutesLate(request, now);
  return {
    tone: minutesLate > 0 ? "amber" : "accent",
    title: `${name} is ${request.status === "en_route" ? "on the way" : "booked"}`,
    caption: dotted(
      `Expected ${formatTime(request.expected_at)}`,
      minutesLate > 0 && `${formatMinutes(minutesLate)} late`,
    ),
  };
}

function describeWork({ work_authorized_at, absence_reported_at }, name, formatTime) {
  if (work_authorized_at) {
    const caption = `The driver said yes at ${formatTime(work_authorized_at)}`;
    return { tone: "success", title: `${name} is working`, caption };
  }
  return {
    tone: absence_reported_at ? "danger" : "accent",
    title: `${name} marked On site`,
    caption: absence_reported_at
      ? "The driver says nobody's there"
      : "The driver hasn't confirmed it yet",
  };
}

function describeEnding({ ending, ending_note, total_cents }) {
  const cost =
    total_cents > 0
      ? `Only the ${formatMoney(total_cents)} callout fee applies.`
      : "No charge. Your bank can take a few days to show the hold released.";
  return {
    icon: Ban,
    tone: "danger",
    title: ENDING_TITLES[ending],
    caption: ending_note ? `“${ending_note}” ${cost}` : cost,
  };
}

function describeStatus(request, now) {
  const name = request.provider.business_name;
  const formatTime = (time) => formatJobTime(time, request.time_zone, { now });
  if (isAwaitingArrival(request.status)) return describeApproach(request, name, formatTime, now);
  if (request.status === "on_site") return describeWork(request, name, formatTime);
  if (request.status === "cancelled") return describeEnding(request);
  return { icon: Check, tone: "success", title: `${name} finished the job` };
}

export function ProviderStatus({ request, now }) {
  const { provider, provider_position: position } = request;
  return (
    <>
      <Summary icon={Wrench} {...describeStatus(request, now)} />
      {position && (
        <p className="caption">
          {formatMiles(milesBetween(request, position))} away in a straight line ·{" "}
          {describePositionAge(position, now)}
        </p>
      )}
      {provider.phone && (
        <a className="button" href={`tel:${provider.phone}`}>
          <Phone size={18} /> Call {formatPhone(provider.phone)}
        </a>
      )}
    </>
  );
}
