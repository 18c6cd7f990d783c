import { useEffect, useEffectEvent, useRef, useState } from "react";

import { pinFromFix, pinMovedTo } from "#src/services/pin";

import { useAddressOf } from "./use-places.js";
import { usePorts } from "./use-ports.js";
import { useGps } from "./use-position.js";

/** The three ways to set a pin (GPS, a search, by hand), and the lookup of its address. */
export function usePin(pin, onChange) {
  const { location } = usePorts();
  const gps = useGps();
  const [typed, type] = useState("");
  // The map follows the GPS and a search, but stays where it is under a finger.
  const [focus, setFocus] = useState({ point: pin, key: 0 });
  const focusOn = (point) => setFocus(({ key }) => ({ point, key: key + 1 }));

  // Each choice, and leaving the screen, outdates any fix that is still on its way.
  const choices = useRef(0);
  useEffect(() => () => void choices.current++, []);
  function choose(next) {
    choices.current++;
    onChange(next);
  }
  function jumpTo(next) {
    choose(next);
    focusOn(next);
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
    focus,
    focusOn,
    typed,
    type,
    gpsStatus: gps.status,
    isLookingUp: lookup.isFetching,
    pick: jumpTo,
    place(point) {
      type("");
      // A first tap lands on a map of the whole country, so it is only a start.
      if (pin) choose(pinMovedTo(point, pin));
      else jumpTo({ ...pinMovedTo(point), isApproximate: true });
    },
    locate() {
      type("");
      locate({ mayPrompt: true });
    },
    openSettings: () => location.openSettings().then(() => locate({ mayPrompt: false })),
  };
}
