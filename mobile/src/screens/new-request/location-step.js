import { METERS_IN_A_MILE } from "@fourways/domain/flat-map";
import { getRoadAnswers } from "@fourways/domain/highway-location/parse";
import { readAnswers } from "@fourways/domain/service-types/answers";
import { pickRoadAnswers } from "@fourways/domain/service-types/common-questions";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { Button } from "#src/components/button";
import { Deferred } from "#src/components/deferred";
import { ConfirmSheet } from "#src/components/sheet";
import { useIsOffline } from "#src/hooks/use-connection";
import { usePin } from "#src/hooks/use-pin";
import { PinPicker, UNPICKED_SEARCH_MESSAGE } from "#src/screens/places/pin-picker";
import { RoadQuestions } from "#src/screens/questions/road-questions";
import { isOldFix } from "#src/services/pin";
import { changePlace } from "#src/services/place-change";

import { StepScreen } from "./step-screen.js";

const TRUCK = { icon: "truck", tone: "amber", label: "Your truck" };
const FEET_IN_A_MILE = 5280;
const OFFLINE_MESSAGE =
  "Include the nearest town and state, then confirm. We'll look it up as soon as you have signal.";

function badgeFor(pin) {
  if (!pin) return { title: "No pin yet", caption: "tap the map to place it" };
  const caption = "drag the map to adjust";
  if (pin.source !== "gps" || pin.accuracy == null) {
    return { title: pin.isApproximate ? "Approximate" : "Pin set", caption };
  }
  const miles = pin.accuracy / METERS_IN_A_MILE;
  const margin =
    miles < 0.2 ? `${Math.round(miles * FEET_IN_A_MILE)} ft` : `${miles.toFixed(1)} mi`;
  return { title: `GPS ±${margin}`, caption };
}

function getLocationError({ pin, search }) {
  if (!pin) return "Search and pick a place, or tap the map.";
  return search.value.trim() && UNPICKED_SEARCH_MESSAGE;
}

export function LocationStep({
  draft: { place, answers, unplacedAddress },
  update,
  onNext,
  errors,
}) {
  const [searchText, setSearchText] = useState(unplacedAddress ?? "");
  const search = { value: searchText, onChange: setSearchText };
  const picker = usePin(place, (pin) => update((draft) => changePlace(draft, pin)), search);
  const scroller = useRef(null);
  const [wasTried, setTried] = useState(false);
  const [isChecking, setChecking] = useState(false);
  const isOffline = useIsOffline();
  const canDeferSearch = isOffline && !place && searchText.trim() !== "";
  const locationError = !canDeferSearch && getLocationError(picker);

  // A fix is always taken afresh, but a pin that a person set is theirs to move.
  const locateUnlessSet = useEffectEvent(() => {
    if (isOldFix(place)) update({ place: { ...place, accuracy: null, isApproximate: true } });
    if (!place || place.source === "gps") picker.locate();
  });
  useEffect(() => void locateUnlessSet(), []);

  function deferSearch() {
    update({
      unplacedAddress: searchText.trim(),
      answers: { ...answers, ...getRoadAnswers(searchText) },
    });
    onNext();
  }

  function confirm() {
    setTried(true);
    if (locationError) return;
    const { problems } = readAnswers({ questions: [] }, pickRoadAnswers(answers));
    if (Object.keys(problems).length > 0) scroller.current.scrollToEnd();
    else if (canDeferSearch) deferSearch();
    else if (place.isApproximate) setChecking(true);
    else onNext();
  }

  const awaitsFix =
    !place && !canDeferSearch && ["undetermined", "locating"].includes(picker.gpsStatus);
  return (
    <StepScreen
      title="Where is the truck?"
      scrollRef={scroller}
      footer={<Button label="Confirm location" busy={awaitsFix} onPress={confirm} />}
    >
      <PinPicker
        picker={picker}
        marker={TRUCK}
        badge={badgeFor(place)}
        searchLabel="Address, town or exit"
        offlineMessage={canDeferSearch && OFFLINE_MESSAGE}
        scrollTo={(y) => scroller.current.scrollTo({ y })}
        error={(wasTried && locationError) || errors?.address || errors?.lat || errors?.lng}
      />
      <Deferred>
        <RoadQuestions
          answers={answers}
          onChange={(changed) => update({ answers: changed })}
          errors={errors}
          address={place?.address}
        />
      </Deferred>
      {isChecking && (
        <ConfirmSheet
          title="Is the pin on your truck?"
          message="Help drives to the pin. This one is approximate, and could be miles from your truck."
          confirm={{ label: "Yes, use this pin", onPress: onNext }}
          dismissLabel="Move the pin"
          onClose={() => setChecking(false)}
        />
      )}
    </StepScreen>
  );
}
