import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** While `isEnabled`, the header's Back, Android's Back and the iOS swipe call `onBack` instead. */
export function useBackOverride(isEnabled, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
