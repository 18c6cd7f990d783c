import { View } from "react-native";

import { colors, space } from "#src/design/tokens";

function Flex({ direction, gap, align, justify, wrap, grow, style, ...rest }) {
  return (
    <View
      style={[
        {
          flexDirection: direction,
          gap: space[gap] ?? 0,
          alignItems: align,
          justifyContent: justify,
        },
        wrap && { flexWrap: "wrap" },
        grow && { flex: 1 },
        style,
      ]}
      {...rest}
    />
  );
}

/** `gap` names a step of the spacing scale, or is "none". */
export const Column = (props) => <Flex direction="column" gap="sm" {...props} />;
export const Row = (props) => <Flex direction="row" gap="sm" align="center" {...props} />;

export const Divider = () => <View style={{ height: 1, backgroundColor: colors.border }} />;
