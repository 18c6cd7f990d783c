import { listWaitingInquiries } from "@fourways/domain/inquiries";
import { NOTE_LENGTH } from "@fourways/domain/limits";
import { mentionsPlace } from "@fourways/domain/place-mentions";
import { listUnansweredQuestions } from "@fourways/domain/service-types/answers";

import { useAnnouncement } from "#src/components/announce";
import { Button, IconButton } from "#src/components/button";
import { Row } from "#src/components/layout";
import { TextField } from "#src/components/text-field";
import { dotted } from "#src/design/format";
import { useIsOffline } from "#src/hooks/use-connection";
import { useAnswerInquiry } from "#src/hooks/use-inquiries";
import { useSavedValue } from "#src/hooks/use-saved-value";
import { useServiceType } from "#src/hooks/use-service-types";
import { AddedPhotos } from "#src/screens/photos/added-photos";

import { AnswerForm } from "./answer-form.js";
import { PromptCard, tryMutation } from "./prompt-card.js";

/** The oldest question that providers are waiting on. `onReport` takes a typed question's id. */
export function InquiryPrompt({ request, onReport }) {
  const [inquiry, ...others] = listWaitingInquiries(request);
  return <Prompt key={inquiry.id} {...{ request, inquiry, onReport }} otherCount={others.length} />;
}

const describeAskers = (count) =>
  count > 1 ? `${count} providers need this to quote` : "A provider needs this to quote";

function Prompt({ request, inquiry, otherCount, onReport }) {
  const type = useServiceType(request.service_type);
  const mutation = useAnswerInquiry(inquiry);
  useAnnouncement(`A provider asks: ${inquiry.text}`);

  const question = listUnansweredQuestions(type, request.answers).find(
    ({ key }) => key === inquiry.question_key,
  );
  const isSkipping = mutation.isPending && Boolean(mutation.variables.skip);
  const form = {
    isSending: mutation.isPending && !isSkipping,
    onSend: (answer) => tryMutation(mutation, { answer }),
  };

  return (
    <PromptCard
      isWaiting
      title={inquiry.text}
      caption={dotted(describeAskers(inquiry.asker_count), otherCount > 0 && `${otherCount} more`)}
      error={mutation.error}
      skipButton={{
        guardKey: inquiry.id,
        busy: isSkipping,
        onPress: () => mutation.mutate({ skip: true }),
      }}
    >
      {inquiry.kind === "question" && question && (
        <AnswerForm {...form} request={request} type={type} question={question} />
      )}
      {inquiry.kind === "photo" && <AddedPhotos request={request} />}
      {inquiry.kind === "text" && <ReplyForm {...form} {...{ request, inquiry, onReport }} />}
    </PromptCard>
  );
}

const describeAudience = (inquiry, request) =>
  mentionsPlace(inquiry, request)
    ? "This could show where you are, so only verified providers see it."
    : "Every nearby provider sees it. Leave out your exact spot and phone number.";

function ReplyForm({ request, inquiry, isSending, onSend, onReport }) {
  const [text, setText] = useSavedValue(`reply/${inquiry.id}`, "");

  async function sendReply() {
    if (await onSend(text)) setText(undefined);
  }

  return (
    <>
      <TextField
        label="Your answer"
        hideLabel
        multiline
        placeholder="Your answer"
        hint={describeAudience({ ...inquiry, answer: text }, request)}
        limit={NOTE_LENGTH.max}
        value={text}
        onChangeText={setText}
      />
      <Row gap="xs">
        <Button
          grow
          label="Send answer"
          icon="send"
          variant="secondary"
          tone="accent"
          size="compact"
          busy={isSending}
          disabled={!text.trim()}
          offline={useIsOffline()}
          onPress={sendReply}
        />
        <IconButton label="Report this question" icon="flag" onPress={() => onReport(inquiry.id)} />
      </Row>
    </>
  );
}
