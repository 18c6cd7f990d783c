import { getMilesCaveat } from "@fourways/domain/quote-form";
import { useRef, useState } from "react";

import { useAnnouncement } from "#src/components/announce";
import { Button } from "#src/components/button";
import { Deferred } from "#src/components/deferred";
import { goBack, SectionTitle } from "#src/components/header";
import { ErrorNotice, Footnote } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Pill } from "#src/components/pill";
import { ConfirmSheet } from "#src/components/sheet";
import { UrgencyPill } from "#src/components/status-pill";
import { Text } from "#src/components/text";
import { dotted, formatAge } from "#src/design/format";
import { useIsOffline } from "#src/hooks/use-connection";
import { useNow } from "#src/hooks/use-now";
import { useQuoteForm } from "#src/hooks/use-quote-form";
import { useWithdrawQuote } from "#src/hooks/use-quotes";
import { QuoteBuilder, QuoteRecap } from "#src/screens/quotes/quote-builder";
import { netTerms, QuoteTerms } from "#src/screens/quotes/quote-terms";
import { ReportButton } from "#src/screens/reports/report-button";
import { RequestPage } from "#src/screens/request/request-page";

import { formatLeadDistance } from "./format-lead-distance.js";
import { LeadActions } from "./lead-actions.js";
import { LeadFacts } from "./lead-facts.js";
import { LeadPlace } from "./lead-place.js";
import { useRequestChanges } from "./use-request-changes.js";

export function LeadDetailScreen({ query, type, lastQuote }) {
  const { quotes } = query.data;
  const pending = quotes.find(({ status }) => status === "pending");
  return pending ? (
    <QuotedLead query={query} type={type} quote={pending} />
  ) : (
    <UnquotedLead key={quotes.length} query={query} type={type} lastQuote={lastQuote} />
  );
}

function UnquotedLead({ query, type, lastQuote }) {
  const { form, offeredLines, submit } = useQuoteForm({ request: query.data, type, lastQuote });
  const scrollRef = useRef(null);
  const getCaveat = (line) => getMilesCaveat(line, { ...query.data, presets: type.presets });
  const changes = useRequestChanges(query.data);
  useAnnouncement(changes);
  const footer = (
    <>
      {changes && (
        <Text role="status" variant="caption" weight="semibold" tone="amber" align="center">
          {changes}
        </Text>
      )}
      <ErrorNotice error={form.formState.errors.root} />
      <QuoteRecap
        request={query.data}
        grades={type.grades}
        control={form.control}
        getCaveat={getCaveat}
      />
      <Button
        label="Send quote"
        icon="send"
        guardKey={changes}
        busy={form.formState.isSubmitting}
        offline={useIsOffline()}
        onPress={submit}
      />
    </>
  );
  return (
    <LeadPage query={query} type={type} footer={footer} scrollRef={scrollRef}>
      <QuoteBuilder
        request={query.data}
        scrollRef={scrollRef}
        grades={type.grades}
        form={form}
        offeredLines={offeredLines}
        getCaveat={getCaveat}
      />
    </LeadPage>
  );
}

function QuotedLead({ query, type, quote }) {
  const withdraw = useWithdrawQuote(quote);
  const offline = useIsOffline();
  const [isConfirming, setConfirming] = useState(false);

  return (
    <LeadPage
      query={query}
      type={type}
      isQuoted
      footer={
        <Button
          label="Withdraw or change"
          variant="secondary"
          offline={offline}
          onPress={() => setConfirming(true)}
        />
      }
    >
      <Panel leading>
        <SectionTitle title="Quote sent">
          <Pill label="Pending" icon="hourglass" tone="amber" />
        </SectionTitle>
        <Footnote icon="bell">{"Don't roll yet. We'll tell you when the driver accepts."}</Footnote>
        <QuoteTerms request={query.data} quote={quote} priceCaption={netTerms(quote.price_cents)} />
      </Panel>
      {isConfirming && (
        <ConfirmSheet
          title="Withdraw this quote?"
          message="The driver can no longer accept it. You can then change it and send it again."
          confirm={{
            label: "Withdraw quote",
            variant: "danger",
            busy: withdraw.isPending,
            offline,
            onPress: () => withdraw.mutate(),
          }}
          error={withdraw.error}
          onClose={() => setConfirming(false)}
        />
      )}
    </LeadPage>
  );
}

function LeadPage({ query, type, isQuoted, children, ...page }) {
  const request = query.data;
  const miles = formatLeadDistance(request);
  const age = formatAge(request.created_at, useNow());

  return (
    <RequestPage
      query={query}
      subtitle={dotted(`${miles} away`, age)}
      badge={<UrgencyPill request={request} />}
      {...page}
    >
      <LeadPlace request={request}>
        <LeadFacts request={request} />
        <LeadActions request={request} type={type} isQuoted={isQuoted} />
      </LeadPlace>
      <Deferred>
        {children}
        <ReportButton subject="request" id={request.id} onBlocked={goBack} />
      </Deferred>
    </RequestPage>
  );
}
