import { describePlace } from "@fourways/domain/address";
import { useRef, useState } from "react";

import { Button, IconButton } from "#src/components/button";
import { Column } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { Notice } from "#src/components/notice";

import { PinMap } from "./pin-map.js";
import { SearchField } from "./place-search.js";

/** Text that was typed but never picked would be saved as the pin, and not as what it says. */
export const UNPICKED_SEARCH_MESSAGE = "Pick a suggestion, or clear the search to use the pin.";

const WITHOUT_GPS = "Type an address, or tap the map.";

const APPROXIMATE_MESSAGES = {
  gps: "The GPS fix is rough or old. Drag the map to put the pin on the spot.",
  search: "We found the area, not the exact spot. Drag the map to put the pin on it.",
  hand: "It was placed from far out. Zoom in, and drag the map to put it on the spot.",
};

function wordsFor({ pin, gpsStatus, isLookingUp }) {
  if (!pin && gpsStatus === "locating") {
    return { headline: "Finding your location…", detail: "Or type it, or tap the map" };
  }
  if (!pin) return { headline: "No location yet", detail: "Use GPS, type it, or tap the map" };
  if (pin.address) return describePlace(pin);
  const detail = isLookingUp ? "Looking up the address…" : "No address found. The pin is enough.";
  return { ...describePlace(pin), detail };
}

function GpsTrouble({ picker: { gpsStatus: status, openSettings } }) {
  if (status === "unavailable") {
    return <Notice icon="locate-off" title="No GPS signal" message={WITHOUT_GPS} />;
  }
  if (status !== "denied") return null;
  return (
    <Notice icon="locate-off" title="Location is off for Fourways" message={WITHOUT_GPS}>
      <Button
        label="Open phone settings"
        variant="secondary"
        size="compact"
        onPress={() => openSettings()}
      />
    </Notice>
  );
}

/**
 * The map, the address and the search of a `picker` (see usePin). With `scrollTo(y)` of the page
 * that it is in, it keeps suggestions above the keyboard, and brings the map back after a pick.
 */
export function PinPicker({ picker, searchLabel, scrollTo, error, offlineMessage, ...map }) {
  const { pin } = picker;
  const { headline, detail } = wordsFor(picker);
  // Trouble with the GPS matters only until the pin is set some other way.
  const [pinWhenAsked, setPinWhenAsked] = useState(null);
  const awaitsGps = !pin || pin === pinWhenAsked || pin.source === "gps";

  const top = useRef(0);
  const isTyping = useRef(false);

  function pick(found) {
    isTyping.current = false;
    picker.pick(found);
    scrollTo?.(top.current);
  }

  function locate() {
    setPinWhenAsked(pin);
    picker.search.onChange("");
    picker.locate();
  }

  return (
    <Column onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
      <PinMap picker={picker} {...map} />
      <ListRow leading icon="map-pin" title={headline} caption={detail}>
        <IconButton icon="locate-fixed" label="Use my location" onPress={locate} />
      </ListRow>
      {pin?.isApproximate && (
        <Notice
          icon="triangle-alert"
          title="This pin is approximate"
          message={APPROXIMATE_MESSAGES[pin.source]}
        />
      )}
      <SearchField
        typed={picker.search.value}
        onType={picker.search.onChange}
        label={searchLabel}
        hideLabel
        near={pin}
        pin={pin}
        offlineMessage={offlineMessage}
        onPick={pick}
        onFocus={() => (isTyping.current = true)}
        onBlur={() => (isTyping.current = false)}
        onLayout={({ nativeEvent }) =>
          isTyping.current && scrollTo?.(top.current + nativeEvent.layout.y)
        }
        otherwise="Or tap the map to place the pin by hand."
        error={error}
      />
      {awaitsGps && !picker.search.value && <GpsTrouble picker={picker} />}
    </Column>
  );
}
