import { Text as NativeText } from "react-native";

import { colors, type, weights } from "#src/design/tokens";

const TABULAR = { fontVariant: ["tabular-nums"] };

/** `figures` lines digits up, for amounts that sit in a column. Captions are muted by default. */
export function Text({ variant = "body", tone, weight, align, figures, grow, style, ...rest }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        type[variant],
        { color: colors[tone ?? (variant === "caption" ? "muted" : "text")], textAlign: align },
        weight && { fontFamily: weights[weight] },
        figures && TABULAR,
        grow && { flex: 1, minWidth: 0 },
        style,
      ]}
      {...rest}
    />
  );
}
