import { formatJobTime } from "@fourways/domain/job-time";
import { formatMinutes, MINUTE } from "@fourways/domain/time";
import { dotted } from "@fourways/mobile/design/format";
import { useState } from "react";

import { createLazyPart } from "#pay/components/lazy-part.jsx";
import { PageTitle } from "#pay/components/page.jsx";
import { RequestPanel } from "#pay/components/request-panel.jsx";
import { returnedPayment } from "#pay/session.js";
import { Panel } from "#shared/components/panel.jsx";

import { QuotePicker } from "./quote-picker.jsx";

const BookingForm = createLazyPart(async () => (await import("./booking-form.jsx")).BookingForm);

export function BookingPage({ link, request, now, isLive }) {
  const [quoteId, setQuoteId] = useState(returnedPayment?.body.quote_id);
  const { trucker, service_label, created_at, expires_at, time_zone } = request;
  const minutesLeft = Math.max(1, Math.floor((new Date(expires_at) - now) / MINUTE));

  return (
    <>
      <PageTitle
        title={
          <>
            <bdi>{trucker.display_name}</bdi> asks you to pay for{" "}
            {request.service_type === "other" ? "roadside help" : service_label.toLowerCase()}
          </>
        }
        subtitle={dotted(
          trucker.truck_unit,
          `Posted ${formatJobTime(created_at, time_zone, { now })}`,
          `Open for ${formatMinutes(minutesLeft)} more`,
        )}
      />
      <div className="booking-columns">
        <RequestPanel request={request} now={now} />
        <QuotePicker {...{ request, now, isLive, quoteId }} onPick={setQuoteId} />
        <Panel variant="leading" title="2. Pay" note="No account needed">
          <BookingForm
            link={link}
            request={request}
            quote={request.quotes.find(({ id }) => id === quoteId)}
          />
        </Panel>
      </div>
    </>
  );
}
