import { CODE_LENGTH } from "@fourways/domain/schemas/accounts";
import { StyleSheet, TextInput, View } from "react-native";

import { Row } from "#src/components/layout";
import { Text } from "#src/components/text";
import { colors, radius, tint, type } from "#src/design/tokens";

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** People paste the whole message as often as the code alone. */
const codeIn = (typed) =>
  typed.match(WHOLE_CODE)?.[0] ?? typed.replace(/\D/g, "").slice(0, CODE_LENGTH);

/** One real field lies over the boxes, so paste, autofill and screen readers work as usual. */
export function CodeInput({ value, onChange, isInvalid, ...input }) {
  return (
    <View>
      <Row aria-hidden gap="xs">
        {Array.from({ length: CODE_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[styles.box, isInvalid && styles.invalid, place === value.length && styles.next]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {value[place]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Code"
        value={value}
        onChangeText={(typed) => onChange(codeIn(typed))}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
        {...input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.leadingBorder,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  invalid: { borderColor: tint("danger", 0.6) },
  next: { borderColor: colors.accent, backgroundColor: tint("accent", 0.11) },
  // iOS gives no touches, and so no Paste menu, to a view that is fully see-through.
  input: { opacity: 0.02, color: colors.page, fontSize: type.body.fontSize },
});
