import { formatMoney } from "@fourways/domain/money";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "#src/components/layout";
import { Text } from "#src/components/text";
import { colors, space } from "#src/design/tokens";

import { dayName } from "./months.js";

const BAR = { tallest: 80, shortest: 3, widest: 28 };
const WEEK = 7;
const MOST_LABELS = 12;
const FILLS = { plain: [colors.track, colors.track], lit: [colors.accent, colors.blue] };

/** A bar for each day so far. Today's is lit, or in a month gone by, the best day's. */
export function DayChart({ days, today }) {
  const shown = days.filter((day, index) => index < WEEK || day.date <= today);
  const best = shown.reduce((top, day) => (day.net_cents > top.net_cents ? day : top));
  const current = shown.find((day) => day.date === today);
  const labelEvery = shown.length > MOST_LABELS ? WEEK : 1;
  const spoken = shown.filter((day) => day.net_cents > 0).map(describeDay);

  return (
    <Column gap="xs">
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="caption">Best day {describeDay(best)}</Text>
        {current && current !== best && (
          <Text variant="caption" tone="accent">
            Today {formatMoney(current.net_cents)}
          </Text>
        )}
      </Row>
      <Row
        accessible
        role="img"
        aria-label={`Earnings by day: ${spoken.join("; ")}`}
        align="flex-end"
        justify="space-between"
        style={styles.bars}
      >
        {shown.map((day, index) => (
          <Bar
            key={day.date}
            share={day.net_cents / best.net_cents}
            fill={day === (current ?? best) ? FILLS.lit : FILLS.plain}
            label={index % labelEvery === 0 ? index + 1 : null}
          />
        ))}
      </Row>
    </Column>
  );
}

const describeDay = (day) => `${dayName(day.date)}, ${formatMoney(day.net_cents)}`;

const Bar = ({ share, fill, label }) => (
  <View style={styles.day}>
    <LinearGradient
      colors={fill}
      style={[styles.bar, { height: Math.max(share * BAR.tallest, BAR.shortest) }]}
    />
    <Text variant="caption" align="center" maxFontSizeMultiplier={1.5} style={styles.label}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  bars: { gap: 3 },
  day: { flex: 1, maxWidth: BAR.widest, alignItems: "center", paddingBottom: space.xl },
  bar: { alignSelf: "stretch", borderRadius: 7 },
  label: { position: "absolute", bottom: 0, width: BAR.widest },
});
