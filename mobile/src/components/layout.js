import { StyleSheet, View } from "react-native";

import { createKeywordStyles, createTokenStyles } from "#src/design/create-styles";
import { colors, space } from "#src/design/tokens";

const getViewProps = (baseStyle, { gap = "sm", align, justify, wrap, grow, style, ...rest }) => ({
  ...rest,
  style: [
    baseStyle,
    gapStyles[gap],
    alignStyles[align],
    justifyStyles[justify],
    wrap && styles.wrap,
    grow && styles.grow,
    style,
  ],
});

/** `gap` names a step of the spacing scale, or is "none". */
export const Column = (props) => <View {...getViewProps(null, props)} />;
export const Row = (props) => <View {...getViewProps(styles.row, props)} />;

export const Divider = () => <View style={styles.divider} />;

const POSITIONS = ["flex-start", "center", "flex-end"];
const gapStyles = createTokenStyles("gap", space);
const alignStyles = createKeywordStyles("alignItems", [...POSITIONS, "stretch", "baseline"]);
const justifyStyles = createKeywordStyles("justifyContent", [
  ...POSITIONS,
  "space-between",
  "space-around",
  "space-evenly",
]);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  grow: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
});
