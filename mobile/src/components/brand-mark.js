import { View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { colors } from "#src/design/tokens";

import { AccentFill } from "./accent-fill.js";

/** The switch of a truck's four-way flashers: one triangle inside another. */
export function BrandMark({ size = 44 }) {
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, borderRadius: size * 0.28, overflow: "hidden" }}
    >
      <AccentFill />
      <View>
        <Svg
          width={size}
          height={size}
          viewBox="0 0 48 48"
          stroke={colors.ink}
          strokeLinejoin="round"
        >
          <Path d="M24 11 38 35H10Z" fill="none" strokeWidth={3} />
          <Path d="m24 21.5 5 8.5H19Z" fill={colors.ink} strokeWidth={1} />
        </Svg>
      </View>
    </View>
  );
}
