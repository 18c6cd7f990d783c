import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";

import { space, touch } from "#src/design/tokens";

import { BrandMark } from "./brand-mark.js";
import { IconButton } from "./button.js";
import { Column, Row } from "./layout.js";
import { Text } from "./text.js";

/** A screen that was opened by a link has nothing behind it, so Back leads home. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

function Bar({ leading, title, variant = "section", subtitle, badge, children }) {
  return (
    <Row style={styles.bar}>
      {leading}
      <Column gap="none" grow>
        <Row gap="xxs" justify="space-between" wrap>
          <Text role="heading" variant={variant} numberOfLines={2}>
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const BackButton = memo(function BackButton({ onPress }) {
  return <IconButton icon="chevron-left" label="Back" isRepeatable onPress={onPress} />;
});

/** The header of a stack screen. `badge` is a pill beside the title; `children` are actions. */
export const Header = ({ onBack = goBack, ...bar }) => (
  <Bar leading={<BackButton onPress={onBack} />} {...bar} />
);

/** For each role's first tab. */
export const BrandHeader = (bar) => <Bar leading={<BrandMark />} title="Fourways" {...bar} />;

/** For the other tabs. */
export const TabHeader = (bar) => <Bar variant="title" {...bar} />;

export const SectionTitle = ({ title, children }) => (
  <Row justify="space-between" gap="xs" wrap style={styles.section}>
    <Text role="heading" variant="section">
      {title}
    </Text>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  bar: { minHeight: touch.min },
  section: { paddingTop: space.xxs },
});
