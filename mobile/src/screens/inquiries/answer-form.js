import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { useIsOffline } from "#src/hooks/use-connection";
import { useSavedValue } from "#src/hooks/use-saved-value";
import { YES_AND_NO } from "#src/screens/questions/choice-controls";
import { Question } from "#src/screens/questions/question";
import { questionStates } from "#src/screens/questions/question-states";

/**
 * Answers one `question` of an open request. `onSend(answer)` resolves to whether it was saved.
 * `index` is the form's position on the page, which changes as the forms above it are answered.
 */
export function AnswerForm({ index = 0, ...form }) {
  const { kind, key, options } = form.question;
  if (kind !== "choice" && kind !== "yes_no") return <ControlForm {...form} />;
  return <OneTapOptions {...form} options={options ?? YES_AND_NO} guardKey={`${key}/${index}`} />;
}

function OneTapOptions({ options, guardKey, isSending, onSend }) {
  const offline = useIsOffline();
  const [sentValue, setSentValue] = useState();

  function sendOption(value) {
    setSentValue(value);
    onSend(value);
  }

  return (
    <Row gap="xs" align="stretch" wrap>
      {options.map(({ value, label }) => (
        <Button
          key={label}
          label={label}
          variant="secondary"
          size="compact"
          guardKey={guardKey}
          busy={isSending && value === sentValue}
          disabled={isSending}
          offline={offline}
          onPress={() => sendOption(value)}
          style={styles.option}
        />
      ))}
    </Row>
  );
}

function ControlForm({ request, type, question, isSending, onSend }) {
  const offline = useIsOffline();
  const [given, setGiven] = useSavedValue(`answer/${request.id}/${question.key}`);
  const state = questionStates(type, {
    given: { ...request.answers, [question.key]: given },
    origin: request,
    errors: {},
    onAnswer: (_key, value) => setGiven(value),
  }).find((each) => each.question.key === question.key);

  async function sendAnswer() {
    Keyboard.dismiss();
    if (!state.error && (await onSend(given))) setGiven(undefined);
  }

  return (
    <>
      <Question state={state} hideTitle />
      {(state.answer !== undefined || state.error) && (
        <Button
          label="Send answer"
          icon="send"
          variant="secondary"
          tone="accent"
          size="compact"
          busy={isSending}
          offline={offline}
          onPress={sendAnswer}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: "40%", maxWidth: "100%" } });
