import { STARS } from "@fourways/domain/limits";
import { StyleSheet } from "react-native";

import { countOf } from "#src/design/format";
import { touch } from "#src/design/tokens";

import { Icon } from "./icon.js";
import { Row } from "./layout.js";
import { Tap } from "./tap.js";

const SCALE = Array.from({ length: STARS.max }, (_, index) => index + 1);

const Star = ({ isLit, size }) => (
  <Icon name="star" tone={isLit ? "amber" : "muted"} filled={isLit} size={size} />
);

export const Stars = ({ value }) => (
  <Row accessible role="img" aria-label={countOf(value, "star")} gap="xxs">
    {SCALE.map((star) => (
      <Star key={star} isLit={star <= value} size={16} />
    ))}
  </Row>
);

export const StarPicker = ({ value, onChange }) => (
  <Row role="radiogroup" aria-label="Rating" gap="none" justify="center">
    {SCALE.map((star) => (
      <Tap
        key={star}
        role="radio"
        label={countOf(star, "star")}
        aria-checked={star === value}
        onPress={() => onChange(star)}
        style={styles.target}
      >
        <Star isLit={star <= value} size={40} />
      </Tap>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  target: { width: touch.min, height: touch.min, alignItems: "center", justifyContent: "center" },
});
