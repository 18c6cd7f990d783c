import { StyleSheet } from "react-native";

import { radius, space, tint } from "#src/design/tokens";

import { useAnnouncement } from "./announce.js";
import { Icon } from "./icon.js";
import { Column, Row } from "./layout.js";
import { Text } from "./text.js";

/**
 * A sentence that needs attention, on a tint of its meaning. `children` are its actions. A screen
 * reader speaks each change, so one that counts minutes gives a steady `announcement`.
 */
export function Notice({ tone = "amber", icon = "info", title, message, announcement, children }) {
  useAnnouncement(announcement ?? [title, message].filter(Boolean).join(". "));
  return (
    <Column
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { borderColor: tint(tone, 0.35), backgroundColor: tint(tone, 0.1) }]}
    >
      <Row align="flex-start">
        <Icon name={icon} tone={tone} />
        <Column gap="xxs" grow>
          {title && <Text variant="label">{title}</Text>}
          {message && (
            <Text variant="label" weight="medium" tone={title ? "soft" : "text"}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Shows a failed call, and nothing when there is none. */
export const ErrorNotice = ({ error, ...rest }) =>
  error ? <Notice tone="danger" icon="circle-alert" message={error.message} {...rest} /> : null;

/** Small print beside an icon. */
export const Footnote = ({ icon = "info", tone = "muted", children }) => (
  <Row align="flex-start">
    <Icon name={icon} tone={tone} size={18} />
    <Text variant="caption" tone="soft" grow>
      {children}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  notice: { padding: space.sm, borderWidth: 1, borderRadius: radius.control },
});
