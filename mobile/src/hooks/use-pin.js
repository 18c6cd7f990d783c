import { useEffect, useEffectEvent, useRef, useState } from "react";

import { pinFromFix, pinMovedTo } from "#src/services/pin";

import { useAddressOf } from "./use-places.js";
import { usePorts } from "./use-ports.js";
import { useGps } from "./use-position.js";

/** Sets a pin by GPS, search or hand, and looks up its address. `search` is the search field's state. */
export function usePin(pin, onChange, search) {
  const { location } = usePorts();
  const gps = useGps();
  // The GPS and a search reset the map's zoom, and a finger keeps it.
  const [jumpCount, setJumpCount] = useState(0);

  // Each choice, and leaving the screen, outdates any fix that is still on its way.
  const choices = useRef(0);
  useEffect(() => () => void choices.current++, []);
  function choose(next) {
    choices.current++;
    onChange(next);
  }
  function jumpTo(next) {
    choose(next);
    setJumpCount((count) => count + 1);
  }

  async function locate(options) {
    const choice = ++choices.current;
    const fix = await gps.locate(options);
    if (fix && choice === choices.current) jumpTo(pinFromFix(fix, pin));
  }

  const lookup = useAddressOf(pin && !pin.address ? pin : null);
  const foundAddress = lookup.data?.address;
  const fillAddress = useEffectEvent((address) => onChange({ ...pin, address }));
  useEffect(() => {
    if (foundAddress) fillAddress(foundAddress);
  }, [foundAddress]);

  return {
    pin,
    jumpCount,
    search,
    gpsStatus: gps.status,
    isLookingUp: lookup.isFetching,
    pick: jumpTo,
    place(point) {
      search.onChange("");
      choose(pinMovedTo(point, pin));
    },
    locate: () => locate({ mayPrompt: true }),
    openSettings: () => location.openSettings().then(() => locate({ mayPrompt: false })),
  };
}
