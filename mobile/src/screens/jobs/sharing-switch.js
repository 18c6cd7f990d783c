import { SwitchRow } from "#src/components/switch-row";
import { useSharingSwitch } from "#src/hooks/use-tracking";

const ROWS_BY_STATE = {
  sharing: { icon: "locate-fixed", caption: "The driver sees it until you're on site" },
  locating: { icon: "locate-fixed", iconTone: "amber", caption: "Waiting for GPS" },
  unavailable: { icon: "locate-off", iconTone: "amber", caption: "Location is off on this phone" },
  off: {
    icon: "locate-off",
    iconTone: "muted",
    caption: "Off. Turn it on in the truck, so GPS can confirm your arrival",
  },
};

export function SharingSwitch({ request }) {
  const { state, setOn } = useSharingSwitch(request.id);
  return (
    <SwitchRow
      title="Sharing your position"
      value={state !== "off"}
      onChange={setOn}
      {...ROWS_BY_STATE[state]}
    />
  );
}
