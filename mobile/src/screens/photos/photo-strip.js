import { useState } from "react";

import { Row } from "#src/components/layout";
import { Tap } from "#src/components/tap";

import { PhotoThumb } from "./photo-thumb.js";
import { photoName, PhotoViewer } from "./photo-viewer.js";

/** Thumbnails that open the viewer. Nothing when there are no photos. */
export function PhotoStrip({ photos, size }) {
  const [viewed, setViewed] = useState(null);
  if (photos.length === 0) return null;

  return (
    <Row gap="xs" align="flex-start" wrap>
      {photos.map((photo, index) => (
        <Tap key={photo.id} label={photoName(photos, index)} onPress={() => setViewed(index)}>
          <PhotoThumb photo={photo} size={size} />
        </Tap>
      ))}
      {viewed !== null && (
        <PhotoViewer photos={photos} startAt={viewed} onClose={() => setViewed(null)} />
      )}
    </Row>
  );
}
