import { describeArrival } from "@fourways/domain/arrival-text";
import { describeLaterFact } from "@fourways/domain/inquiries";
import { formatJobTime } from "@fourways/domain/job-time";
import { formatMoney } from "@fourways/domain/money";
import { describeTrackRecord, isNewProvider } from "@fourways/domain/track-record";
import { dotted, formatRating } from "@fourways/mobile/design/format";
import { BadgeCheck, ChevronDown, ChevronUp, Circle, CircleCheck, Star } from "lucide-react";
import { useState } from "react";

import { QuoteLines } from "#pay/components/quote-lines.jsx";
import { Button } from "#shared/components/button.jsx";
import { Pill } from "#shared/components/pill.jsx";

function StandingPill({ provider }) {
  if (provider.verified)
    return (
      <Pill tone="success" icon={BadgeCheck}>
        Verified
      </Pill>
    );
  return isNewProvider(provider) && <Pill tone="violet">New</Pill>;
}

const TrackRecord = ({ provider }) => (
  <p className="caption track-record" data-tone="soft">
    {provider.rating_count > 0 && (
      <>
        <strong data-tone="amber">
          <Star size={14} fill="currentColor" /> {formatRating(provider)}
        </strong>
        {" · "}
      </>
    )}
    {describeTrackRecord(provider)}
  </p>
);

/** A picked quote always shows its lines. */
export function QuoteCard({ request, quote, now, marks, isPicked, onPick }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { provider, callout_fee_cents, later_facts, line_items, note } = quote;
  const price = formatMoney(quote.price_cents);
  const arrival = describeArrival(request, quote, now, (time) =>
    formatJobTime(time, request.time_zone, { now }),
  );
  const callout = callout_fee_cents
    ? `${formatMoney(callout_fee_cents)} callout included`
    : "No callout fee";
  const hasDetails = line_items.length > 0 || Boolean(note);
  const RadioIcon = isPicked ? CircleCheck : Circle;

  return (
    <article className="panel quote-card">
      <label>
        <input
          type="radio"
          name="quote"
          aria-label={`${provider.business_name}, ${price}`}
          checked={isPicked}
          onChange={onPick}
        />
        <RadioIcon size={26} data-tone={isPicked ? "accent" : "muted"} />
      </label>
      <div className="stack">
        <div className="quote-heading">
          <h3 className="user-text">{provider.business_name}</h3>
          <p className="price">{price}</p>
          <p className="row wrap caption" data-tone="soft">
            <StandingPill provider={provider} /> <span>{provider.base_town}</span>
          </p>
          <p className="caption" data-tone="soft">
            arrives {arrival}
          </p>
        </div>
        <TrackRecord provider={provider} />
        {quote.grade_label && <strong>{quote.grade_label}</strong>}
        {later_facts.length > 0 && (
          <p className="caption" data-tone="amber">
            {dotted(
              "Added after this quote",
              ...later_facts.map((fact) => describeLaterFact(fact, request)),
            )}
          </p>
        )}
        {hasDetails && (isPicked || isExpanded) && (
          <div className="stack divided">
            <QuoteLines quote={quote} />
            {note && (
              <q className="user-text" data-tone="soft">
                {note}
              </q>
            )}
          </div>
        )}
        <footer className="row spread divided">
          <p className="caption" data-tone="soft">
            {marks.length > 0 && <strong>{dotted(...marks)} · </strong>}
            {isPicked ? "Firm, tax included" : callout}
          </p>
          {hasDetails && !isPicked && (
            <Button
              variant="link"
              icon={isExpanded ? ChevronUp : ChevronDown}
              aria-expanded={isExpanded}
              onClick={() => setIsExpanded(!isExpanded)}
            >
              Details
            </Button>
          )}
        </footer>
      </div>
    </article>
  );
}
