import { lazy, Suspense } from "react";

// Leaflet is a separate chunk. If it fails to load, the page works on without the map.
const MarkerMap = lazy(() =>
  import("../map/marker-map.jsx").catch(() => ({ default: () => null })),
);

export const MapCard = (props) => (
  <section className="map-card" aria-label="Map">
    <Suspense>
      <MarkerMap {...props} />
    </Suspense>
  </section>
);
