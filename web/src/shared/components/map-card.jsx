import { lazy, Suspense } from "react";

// Leaflet is a separate chunk. If it fails to load, the page works on without the map.
const MarkerMap = lazy(() =>
  import("../map/marker-map.jsx").catch(() => ({ default: () => null })),
);

export const MapCard = ({ markers }) => (
  <section className="map-card" aria-label="Map">
    <Suspense>
      <MarkerMap markers={markers} />
    </Suspense>
  </section>
);
