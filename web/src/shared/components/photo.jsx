import { useQuery } from "@tanstack/react-query";
import { X } from "lucide-react";
import { use, useCallback, useRef, useState } from "react";

import { ApiContext } from "../api-context.js";
import { IconButton } from "./button.jsx";
import { QueryState } from "./states.jsx";

// An <img> cannot send the bearer token, so a photo is fetched and shown from a Blob.
function usePhotoQuery(path, version, size) {
  const api = use(ApiContext);
  return useQuery({
    queryKey: ["photo", path, version, size],
    queryFn: () => api.get(path, { size }),
    staleTime: "static",
  });
}

function BlobImage({ blob, alt }) {
  const setSource = useCallback(
    (image) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={setSource} alt={alt} />;
}

function FullPhoto({ path, version, label }) {
  const query = usePhotoQuery(path, version);
  return <QueryState query={query}>{(blob) => <BlobImage blob={blob} alt={label} />}</QueryState>;
}

/**
 * The photo at the API's `path`, which opens at full size. `size` is the preview's `?size=`.
 * `version` identifies the content, where the photo at `path` can be replaced.
 */
export function Photo({ path, version, size, label, caption }) {
  const preview = usePhotoQuery(path, version, size);
  const dialog = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    setIsOpen(true);
    dialog.current.showModal();
  }

  return (
    <figure className="photo">
      {preview.isError ? (
        <button type="button" className="caption" onClick={() => preview.refetch()}>
          Not loaded. Retry
        </button>
      ) : (
        <button type="button" aria-label={`Enlarge: ${label}`} onClick={openDialog}>
          {preview.data && <BlobImage blob={preview.data} alt={label} />}
        </button>
      )}
      <dialog ref={dialog} aria-label={label} onClose={() => setIsOpen(false)}>
        <IconButton icon={X} label="Close" onClick={() => dialog.current.close()} />
        {isOpen && <FullPhoto path={path} version={version} label={label} />}
      </dialog>
      {caption && <figcaption className="caption">{caption}</figcaption>}
    </figure>
  );
}
