import { summarizeJobMoney } from "@fourways/domain/job-money";
import { COMMENT_LENGTH } from "@fourways/domain/limits";
import { formatMoney } from "@fourways/domain/money";
import { ratingSchema } from "@fourways/domain/schemas/ratings";
import { zodResolver } from "@hookform/resolvers/zod";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { goBack, Header } from "#src/components/header";
import { IconBadge } from "#src/components/icon";
import { Column } from "#src/components/layout";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";
import { Screen } from "#src/components/screen";
import { StarPicker } from "#src/components/stars";
import { Text } from "#src/components/text";
import { FieldError, FormField } from "#src/components/text-field";
import { dotted } from "#src/design/format";
import { space } from "#src/design/tokens";
import { createSubmitHandler } from "#src/hooks/show-failure";
import { useIsOffline } from "#src/hooks/use-connection";
import { useFormDraft } from "#src/hooks/use-form-draft";
import { useRateProvider } from "#src/hooks/use-ratings";
import { useRequest } from "#src/hooks/use-requests";
import { formatCards } from "#src/screens/payment/card-text";
import { ReceiptRow } from "#src/screens/receipt/receipt-row";
import { isGone, RequestFallback } from "#src/screens/request/request-fallback";
import { Review } from "#src/screens/reviews/review";

const TITLE = "Rate provider";

export function RateScreen() {
  const query = useRequest(useLocalSearchParams().id);
  const request = query.data;
  if (!request || isGone(query)) return <RequestFallback title={TITLE} query={query} />;
  if (request.status !== "paid" || request.rating_removed)
    return <Redirect href={`/request/${request.id}`} />;
  if (!request.rating) return <RatingForm request={request} />;
  return (
    <PaidPage
      request={request}
      prompt="Thanks. That helps the next driver."
      footer={<Button label="Done" onPress={goBack} />}
    >
      <Review rating={request.rating} />
    </PaidPage>
  );
}

function RatingForm({ request }) {
  const form = useForm({
    resolver: zodResolver(ratingSchema),
    defaultValues: { stars: 0, comment: "" },
  });
  const stars = useController({ control: form.control, name: "stars" });
  const rate = useRateProvider(request.id);
  const forgetDraft = useFormDraft(`rating/${request.id}`, form);
  const submit = createSubmitHandler(form, rate, forgetDraft);

  const footer = (
    <>
      <ErrorNotice error={form.formState.errors.root} />
      <Button
        label="Submit rating"
        busy={rate.isPending}
        offline={useIsOffline()}
        onPress={submit}
      />
    </>
  );
  return (
    <PaidPage request={request} prompt="How did they do?" footer={footer}>
      <Column gap="xxs" align="center">
        <StarPicker value={stars.field.value} onChange={stars.field.onChange} />
        <FieldError message={stars.fieldState.error?.message} />
      </Column>
      <FormField
        control={form.control}
        name="comment"
        label="Comment"
        hideLabel
        placeholder="Add a comment (optional)"
        limit={COMMENT_LENGTH.max}
        multiline
      />
    </PaidPage>
  );
}

function describePayment(request) {
  const { state, amountCents, breakdown } = summarizeJobMoney(request);
  const cards = formatCards(request);
  if (state === "refunded") return `${formatMoney(amountCents)} refunded to ${cards}`;
  const isUnadjusted = state === "paid" && breakdown.length === 1;
  return isUnadjusted ? `${formatMoney(amountCents)} paid with ${cards}` : dotted(...breakdown);
}

function PaidPage({ request, prompt, footer, children }) {
  return (
    <Screen
      header={<Header title={TITLE} subtitle={request.provider.business_name} />}
      footer={footer}
    >
      <Column gap="xs" align="center" style={styles.hero}>
        <IconBadge name="check" tone="success" size={76} />
        <Text variant="title" align="center">
          Job complete
        </Text>
        <Text tone="soft" align="center">
          {describePayment(request)}
        </Text>
      </Column>
      <Panel leading>
        <Text variant="section" align="center">
          {prompt}
        </Text>
        {children}
      </Panel>
      <ReceiptRow request={request} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { paddingVertical: space.xs } });
