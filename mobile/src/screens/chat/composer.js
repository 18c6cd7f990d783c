import { messageText } from "@fourways/domain/schemas/chat";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { ScrollView, StyleSheet } from "react-native";

import { AccentFill } from "#src/components/accent-fill";
import { Chip } from "#src/components/chip";
import { Icon } from "#src/components/icon";
import { Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";
import { FieldError, ThemedTextInput } from "#src/components/text-field";
import { colors, gutter, radius, space, tint, touch, type } from "#src/design/tokens";
import { useUser } from "#src/hooks/use-account";
import { queueMessage } from "#src/hooks/use-chat-outbox";
import { useFormDraft } from "#src/hooks/use-form-draft";

import { AttachPhotoButton } from "./attach-photo-button.js";
import { quickReplies } from "./quick-replies.js";

export function Composer({ request, onSent }) {
  const { role } = useUser();
  const [isFocused, setFocused] = useState(false);
  const form = useForm({ defaultValues: { text: "" } });
  const { value, onChange } = useController({ control: form.control, name: "text" }).field;
  useFormDraft(`chat/${request.id}`, form);
  const { data: text, error } = messageText.safeParse(value);

  function sendMessage(content) {
    queueMessage(request.id, content);
    onSent();
  }

  function sendText() {
    sendMessage({ text });
    onChange("");
  }

  return (
    <>
      {!value && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.replies}
          contentContainerStyle={styles.repliesContent}
        >
          {quickReplies(role, request.status).map((reply) => (
            <Chip
              key={reply}
              role="button"
              label={reply}
              grow={false}
              guardKey={reply}
              spokenLabel={`Send: ${reply}`}
              onPress={() => sendMessage({ text: reply })}
            />
          ))}
        </ScrollView>
      )}
      <Row gap="xs" align="flex-end">
        <AttachPhotoButton requestId={request.id} onPick={(photo) => sendMessage({ photo })} />
        <ThemedTextInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, isFocused && styles.focused]}
        />
        <Tap label="Send" disabled={!text} onPress={sendText} style={styles.send}>
          {text ? <AccentFill /> : null}
          <Icon name="send" tone={text ? "ink" : "soft"} />
        </Tap>
      </Row>
      <FieldError message={error?.issues[0].message} />
    </>
  );
}

const styles = StyleSheet.create({
  replies: { marginHorizontal: -gutter },
  repliesContent: { gap: space.xs, paddingHorizontal: gutter },
  input: {
    ...type.body,
    flex: 1,
    minHeight: touch.min,
    maxHeight: 116,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.control,
    color: colors.text,
  },
  focused: { borderColor: tint("accent", 0.65) },
  send: {
    width: touch.min,
    height: touch.min,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.track,
    overflow: "hidden",
  },
});
