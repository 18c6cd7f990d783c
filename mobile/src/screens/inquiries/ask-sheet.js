import { PHOTO_INQUIRY, toQuestionInquiry } from "@fourways/domain/inquiries";
import { INQUIRY_LENGTH, MAX_INQUIRIES_EACH, MAX_REQUEST_PHOTOS } from "@fourways/domain/limits";
import { listUnansweredQuestions } from "@fourways/domain/service-types/answers";
import { StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { ErrorNotice } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { TextField } from "#src/components/text-field";
import { countOf } from "#src/design/format";
import { useIsOffline } from "#src/hooks/use-connection";
import { useSendInquiry } from "#src/hooks/use-inquiries";
import { useSavedValue } from "#src/hooks/use-saved-value";

export const countRemainingInquiries = ({ inquiries }) =>
  MAX_INQUIRIES_EACH - inquiries.filter((inquiry) => inquiry.is_own).length;

/** What one tap can ask: not what this provider is waiting on, or what the driver has skipped. */
function listReadyInquiries(request, type) {
  const isAsked = ({ question_key }) =>
    request.inquiries.some(
      ({ status, is_own, ...other }) =>
        other.question_key === question_key &&
        (status === "skipped" || (status === "waiting" && is_own)),
    );
  return [
    ...listUnansweredQuestions(type, request.answers).map(toQuestionInquiry),
    ...(request.photos.length < MAX_REQUEST_PHOTOS ? [PHOTO_INQUIRY] : []),
  ].filter((inquiry) => !isAsked(inquiry));
}

export function AskSheet({ request, type, onClose }) {
  const send = useSendInquiry(request.id);
  const offline = useIsOffline();
  const [text, setText] = useSavedValue(`inquiry/${request.id}`, "");
  const textError = send.error?.fields?.text;

  function sendText() {
    const onSuccess = () => {
      setText(undefined);
      onClose();
    };
    send.mutate({ text }, { onSuccess });
  }

  return (
    <Sheet
      title="Ask the driver"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={!textError && send.error} />
          <Button
            label="Send question"
            icon="send"
            busy={send.isPending && Boolean(send.variables.text)}
            disabled={send.isPending || !text.trim()}
            offline={offline}
            onPress={sendText}
          />
        </>
      }
    >
      <Text variant="caption" tone="soft">
        {`${countOf(countRemainingInquiries(request), "question")} left. Every nearby provider sees the answer, but not who asked.`}
      </Text>
      <Row gap="xs" align="stretch" wrap>
        {listReadyInquiries(request, type).map(({ kind, question_key, text: label }) => (
          <Button
            key={`${kind}/${question_key}`}
            label={label}
            icon={kind === "photo" ? "camera" : undefined}
            variant="secondary"
            size="compact"
            busy={send.isPending && send.variables.question_key === question_key}
            disabled={send.isPending || offline}
            onPress={() => send.mutate({ question_key }, { onSuccess: onClose })}
            style={styles.question}
          />
        ))}
      </Row>
      <TextField
        label="Or in your own words"
        multiline
        placeholder="What do you need to know to quote?"
        limit={INQUIRY_LENGTH.max}
        value={text}
        onChangeText={setText}
        error={send.variables?.text === text ? textError : undefined}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1, maxWidth: "100%" } });
