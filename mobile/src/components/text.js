import { memo } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { createKeywordStyles, createTokenStyles } from "#src/design/create-styles";
import { colors, type, weights } from "#src/design/tokens";

/** `figures` lines digits up, for amounts that sit in a column. Captions are muted by default. */
export const Text = memo(function Text({
  variant = "body",
  tone,
  weight,
  align,
  figures,
  grow,
  style,
  ...rest
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        variantStyles[variant],
        toneStyles[tone ?? (variant === "caption" ? "muted" : "text")],
        weightStyles[weight],
        alignStyles[align],
        figures && styles.figures,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
});

const variantStyles = StyleSheet.create(type);
const toneStyles = createTokenStyles("color", colors);
const weightStyles = createTokenStyles("fontFamily", weights);
const alignStyles = createKeywordStyles("textAlign", ["left", "center", "right"]);

const styles = StyleSheet.create({
  figures: { fontVariant: ["tabular-nums"] },
  grow: { flex: 1, minWidth: 0 },
});
