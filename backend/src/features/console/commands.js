import { DISPUTE_REASON_LABELS } from "@fourways/domain/disputes";
import { formatJobTime } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { formatContact, formatPhone } from "@fourways/domain/phone";
import { formatMinutes } from "@fourways/domain/time";

import { resolveRequestId } from "#src/features/requests/resolve-request";
import { COMMAND_LINE_ACTOR } from "#src/platform/actors";

import { showJob } from "./jobs/show-job.js";
import { listQueue } from "./queue/list-queue.js";

const KINDS_BY_OPTION = { unquoted: "unquoted", late: "late", disputed: "dispute" };
const MONEY_FIELDS = ["total", "held", "captured", "refunded", "due"];

/** Control characters are replaced, so that a user's text cannot add a line or drive the terminal. */
const formatLine = (...cells) =>
  cells
    .filter(Boolean)
    .join("  ")
    .replace(/\p{Cc}/gu, " ");

const formatParty = (label, name, phone, id) =>
  formatLine(label, name, phone && formatPhone(phone), id);

const formatPayer = ({ company, name, po_number }, contact) =>
  formatLine(
    "Payer:",
    company,
    name,
    contact && formatContact(contact),
    po_number && `PO ${po_number}`,
  );

function listJobLines({ request, events, earnings, nearest_providers, payer_contact }) {
  const { trucker, provider, payer } = request;
  const amounts = MONEY_FIELDS.map(
    (name) => `${name} ${formatMoney(request[`${name}_cents`] ?? 0)}`,
  );
  return [
    formatLine(
      `Job ${request.number}`,
      request.status,
      request.service_label,
      request.urgency,
      request.id,
    ),
    formatLine("Place:", request.address, `${request.lat}, ${request.lng}`),
    formatLine("Problem:", request.description),
    formatParty("Driver:", trucker.display_name, trucker.phone, request.trucker_id),
    provider &&
      formatParty("Provider:", provider.business_name, provider.phone, request.provider_id),
    payer && formatPayer(payer, payer_contact),
    provider && formatLine("Money:", ...amounts),
    earnings && formatLine("Earnings:", formatMoney(earnings.net_cents), earnings.status),
    ...request.disputes.flatMap(({ reason, outcome, description, response, note }) => [
      formatLine("Dispute:", DISPUTE_REASON_LABELS[reason], outcome ?? "open", description),
      response && formatLine("  Response:", response),
      note && formatLine("  Note:", note),
    ]),
    ...nearest_providers.map(({ miles, business_name, phone, id }) =>
      formatParty(`Shop at ${Math.round(miles)} mi:`, business_name, phone, id),
    ),
    "History:",
    ...events.map((event) =>
      formatLine(
        `  ${formatJobTime(event.created_at, request.time_zone)}`,
        event.description,
        `${event.actor_name} (${event.actor_kind})`,
        event.position && `${event.miles_from_truck.toFixed(1)} mi from the truck`,
      ),
    ),
  ].filter(Boolean);
}

export const commands = [
  {
    group: "requests",
    usage: "show <job>",
    summary: "print a job and its history, given its id or number",
    async run(context, { args, print }) {
      const requestId = await resolveRequestId(context.db, args[0]);
      print(listJobLines(await showJob(context, COMMAND_LINE_ACTOR, requestId)).join("\n"));
    },
  },
  {
    group: "requests",
    usage: "list",
    summary: "print the jobs in the queue, oldest first; with no option, all three kinds",
    options: [
      ["--unquoted", "emergencies with no provider, or with no quote after ten minutes"],
      ["--late", "jobs past their promised arrival"],
      ["--disputed", "jobs with an open dispute"],
    ],
    async run(context, { options, print }) {
      const allOptions = Object.keys(KINDS_BY_OPTION);
      const chosen = allOptions.filter((option) => options[option]);
      const kinds = (chosen.length > 0 ? chosen : allOptions).map(
        (option) => KINDS_BY_OPTION[option],
      );
      const { items } = await listQueue(context, kinds);
      if (items.length === 0) print("Nothing is waiting.");
      for (const { number, kind, waiting_minutes, title, detail, request_id } of items) {
        print(formatLine(number, kind, formatMinutes(waiting_minutes), title, detail, request_id));
      }
    },
  },
];
