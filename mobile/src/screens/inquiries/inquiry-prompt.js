import { listWaitingInquiries } from "@fourways/domain/inquiries";
import { NOTE_LENGTH } from "@fourways/domain/limits";
import { listUnansweredQuestions } from "@fourways/domain/service-types/answers";

import { useAnnouncement } from "#src/components/announce";
import { Button } from "#src/components/button";
import { TextField } from "#src/components/text-field";
import { dotted } from "#src/design/format";
import { useIsOffline } from "#src/hooks/use-connection";
import { useAnswerInquiry } from "#src/hooks/use-inquiries";
import { useSavedValue } from "#src/hooks/use-saved-value";
import { useServiceType } from "#src/hooks/use-service-types";
import { AddedPhotos } from "#src/screens/photos/added-photos";

import { AnswerForm } from "./answer-form.js";
import { PromptCard, tryMutation } from "./prompt-card.js";

/** The oldest question that providers are waiting on. */
export function InquiryPrompt({ request }) {
  const [inquiry, ...others] = listWaitingInquiries(request);
  return <Prompt key={inquiry.id} request={request} inquiry={inquiry} otherCount={others.length} />;
}

const describeAskers = (count) =>
  count > 1 ? `${count} providers need this to quote` : "A provider needs this to quote";

function Prompt({ request, inquiry, otherCount }) {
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
      {inquiry.kind === "text" && <ReplyForm {...form} inquiry={inquiry} />}
    </PromptCard>
  );
}

function ReplyForm({ inquiry, isSending, onSend }) {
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
        hint="Every nearby provider sees it. Leave out your exact spot and phone number."
        limit={NOTE_LENGTH.max}
        value={text}
        onChangeText={setText}
      />
      <Button
        label="Send answer"
        icon="send"
        size="compact"
        busy={isSending}
        disabled={!text.trim()}
        offline={useIsOffline()}
        onPress={sendReply}
      />
    </>
  );
}
