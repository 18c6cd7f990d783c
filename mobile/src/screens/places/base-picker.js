import { formatCoordinates } from "@fourways/domain/geo";
import { useState } from "react";

import { usePin } from "#src/hooks/use-pin";

import { PinPicker } from "./pin-picker.js";

const BASE = { icon: "house", tone: "accent", label: "Your base" };

/** Sets a provider's base, `{ lat, lng, address }` or null, inside the circle that it serves. */
export function BasePicker({ value, search, radiusMiles, onChange, scrollTo, error }) {
  // The form holds only the base itself, so how its pin was set is remembered here.
  const [lastSet, setLastSet] = useState(null);
  const base = value?.lat == null ? null : value;
  const pin = base && lastSet?.lat === base.lat && lastSet.lng === base.lng ? lastSet : base;

  function setPin(next) {
    setLastSet(next);
    onChange({ lat: next.lat, lng: next.lng, address: next.address ?? formatCoordinates(next) });
  }
  const picker = usePin(pin, setPin, search);

  return (
    <PinPicker
      picker={picker}
      marker={BASE}
      radiusMiles={radiusMiles}
      badge={pin && { title: `${radiusMiles} mi`, caption: "service radius" }}
      searchLabel="Base address"
      scrollTo={scrollTo}
      error={error}
    />
  );
}
