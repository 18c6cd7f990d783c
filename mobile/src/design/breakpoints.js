import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Whether the window is so narrow that decorative elements must give their space to text. */
export const useIsNarrow = () => useWindowDimensions().width < MIN_REGULAR_WIDTH;
