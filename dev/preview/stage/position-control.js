import { useState } from "react";

const KEY = "dev/position";
const WALCOTT = { lat: 41.6165, lng: -90.783, accuracy: 5, mode: "granted" };

const POSITIONS = {
  "I-80 at Walcott, IA": WALCOTT,
  "Davenport, IA": { ...WALCOTT, lat: 41.5601, lng: -90.6203 },
  "I-80 in Wyoming, far from any shop": { ...WALCOTT, lat: 41.6705, lng: -107.9812 },
  "Walcott, accurate to 3,000 m": { ...WALCOTT, accuracy: 3000 },
  "Permission denied": { ...WALCOTT, mode: "denied" },
  "GPS never answers": { ...WALCOTT, mode: "silent" },
};

export function PositionControl() {
  const [chosen, setChosen] = useState(
    () => sessionStorage.getItem(KEY) ?? JSON.stringify(WALCOTT),
  );

  function choose({ target }) {
    sessionStorage.setItem(KEY, target.value);
    setChosen(target.value);
  }

  return (
    <select aria-label="Position" value={chosen} onChange={choose}>
      {Object.entries(POSITIONS).map(([label, position]) => (
        <option key={label} value={JSON.stringify(position)}>
          {label}
        </option>
      ))}
    </select>
  );
}
