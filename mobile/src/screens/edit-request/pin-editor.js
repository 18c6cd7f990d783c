import { describePlace } from "@fourways/domain/address";
import { useState } from "react";

import { Button } from "#src/components/button";
import { ListRow } from "#src/components/list-row";
import { usePin } from "#src/hooks/use-pin";
import { PinPicker, UNPICKED_SEARCH_MESSAGE } from "#src/screens/places/pin-picker";

const TRUCK = { icon: "truck", tone: "amber", label: "Your truck" };

/** The request's place, and on demand a map to move it. `pin` is null until it is moved. */
export function PinEditor({ request, pin, search, showsError, scrollTo, onChange }) {
  const [isMoving, setMoving] = useState(false);
  const postedPin = {
    lat: request.lat,
    lng: request.lng,
    address: request.address,
    source: "search",
    isApproximate: request.location_approximate,
  };
  const picker = usePin(pin ?? postedPin, onChange, search);

  if (isMoving) {
    return (
      <PinPicker
        picker={picker}
        marker={TRUCK}
        searchLabel="Address, town or exit"
        scrollTo={scrollTo}
        error={showsError && search.value.trim() !== "" && UNPICKED_SEARCH_MESSAGE}
      />
    );
  }

  const { headline, detail } = describePlace(postedPin);
  return (
    <ListRow icon="map-pin" title={headline} caption={detail}>
      <Button
        label="Move"
        spokenLabel="Move the pin"
        variant="link"
        onPress={() => setMoving(true)}
      />
    </ListRow>
  );
}
