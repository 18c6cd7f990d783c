import { useQuery } from "@tanstack/react-query";
import { X } from "lucide-react";
import { use, useCallback, useRef, useState } from "react";

import { ApiContext } from "../api-context.js";
import { IconButton } from "./button.jsx";
import { QueryState } from "./states.jsx";

// An <img> cannot send the bearer token, so a photo is fetched and shown from a Blob.
function usePhotoQuery(path, size) {
  const api = use(ApiContext);
  return useQuery({
    queryKey: ["photo", path, size],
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

function FullPhoto({ path, label }) {
  const query = usePhotoQuery(path);
  return <QueryState query={query}>{(blob) => <BlobImage blob={blob} alt={label} />}</QueryState>;
}

/** The photo at the API's `path`, which opens at full size. `size` is the preview's `?size=`. */
export function Photo({ path, size, label, caption }) {
  const preview = usePhotoQuery(path, size);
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
        {isOpen && <FullPhoto path={path} label={label} />}
      </dialog>
      {caption && <figcaption className="caption">{caption}</figcaption>}
    </figure>
  );
}
