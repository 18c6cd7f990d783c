import { useState } from "react";
import { useController } from "react-hook-form";
import { Platform, StyleSheet, TextInput, View } from "react-native";

import { characterCount } from "@fourways/domain/schemas/fields";

import { colors, radius, space, tint, touch, type } from "#src/design/tokens";

import { useAnnouncement } from "./announce.js";
import { Icon } from "./icon.js";
import { Column, Row } from "./layout.js";
import { Text } from "./text.js";

// iOS derives the caret and a translucent highlight from `selectionColor`; Android paints it as is.
const SELECTION_COLOR = Platform.OS === "android" ? tint("accent", 0.35) : colors.accent;

export const ThemedTextInput = (props) => (
  <TextInput
    keyboardAppearance="dark"
    maxFontSizeMultiplier={2}
    placeholderTextColor={colors.muted}
    cursorColor={colors.accent}
    selectionColor={SELECTION_COLOR}
    selectionHandleColor={colors.accent}
    {...props}
  />
);

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

/** A label above any control, and its error or hint below. */
export function Field({ label, hint, error, children, ...column }) {
  return (
    <Column gap="xs" {...column}>
      {label && (
        <Text variant="label" tone="soft">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

/** `limit` shows a character count without truncating the value. `trailing` is inside the border. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  prefix,
  trailing,
  limit,
  isAmount,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const [isFocused, setFocused] = useState(false);
  const createFocusHandler = (focused, handler) => (event) => {
    setFocused(focused);
    handler?.(event);
  };
  const hasLeading = Boolean(icon || prefix);
  const count = characterCount(input.value ?? "");

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <Row gap="none" style={[hasLeading && styles.insetLeft, trailing && styles.insetRight]}>
          {icon && <Icon name={icon} tone="muted" />}
          {prefix && <Text tone="muted">{prefix}</Text>}
          <ThemedTextInput
            aria-label={label}
            // An iOS number pad has no return key; with a hint, it gets a toolbar button instead.
            enterKeyHint={input.multiline ? undefined : "done"}
            onFocus={createFocusHandler(true, onFocus)}
            onBlur={createFocusHandler(false, onBlur)}
            style={[
              styles.input,
              !hasLeading && styles.insetLeft,
              !trailing && styles.insetRight,
              isAmount && styles.amount,
              input.multiline && styles.multiline,
            ]}
            {...input}
          />
          {trailing}
        </Row>
        {limit && (
          <Text
            variant="caption"
            tone={count > limit ? "danger" : "muted"}
            align="right"
            style={[styles.count, styles.insetRight]}
          >
            {count} / {limit}
          </Text>
        )}
      </View>
    </Field>
  );
}

/** A TextField bound to one field of a react-hook-form `control`. */
export function FormField({ control, name, ...rest }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** A FormField for dollars, to be read by the `typedMoney` schema. */
export const MoneyField = (props) => (
  <FormField prefix="$" inputMode="decimal" placeholder="0.00" {...props} />
);

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: tint("accent", 0.65) },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touch.min + space.xxs,
    paddingHorizontal: space.xs,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
  // On a side with no adornment the input takes the inset, so that a tap there focuses it.
  insetLeft: { paddingLeft: 14 },
  insetRight: { paddingRight: 14 },
  amount: { fontFamily: type.price.fontFamily, fontSize: type.price.fontSize },
  multiline: { minHeight: 84, paddingTop: space.sm, textAlignVertical: "top" },
  count: { paddingBottom: space.xs },
});
