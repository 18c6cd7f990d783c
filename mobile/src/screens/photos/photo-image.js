import { Image } from "expo-image";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { useIsOffline } from "#src/hooks/use-connection";
import { usePorts } from "#src/hooks/use-ports";
import { useSession } from "#src/state/session";

function usePhotoSource({ file, storage_key, path = `/photos/${storage_key}` }, size) {
  const { api, camera } = usePorts();
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.user?.id);

  return useMemo(() => {
    if (file) return { uri: camera.uriOf(file) };
    return {
      uri: `${api.baseUrl}${path}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
      // The phone's image caches go by the address alone, whoever's token fetched it.
      cacheKey: `${userId}/${size}/${storage_key}`,
    };
  }, [api, camera, file, path, size, storage_key, token, userId]);
}

/**
 * Fills its parent with a photo that is on the phone (`file`) or on the server (`storage_key`, and
 * the API's `path` unless it is a request's photo).
 */
export function PhotoImage({ photo, size, onError, ...image }) {
  const source = usePhotoSource(photo, size);
  const isOffline = useIsOffline();
  const [hasFailed, setFailed] = useState(false);

  return (
    <Image
      // An image never tries again by itself, so one that failed starts over with the connection.
      key={hasFailed && isOffline}
      source={source}
      recyclingKey={photo.file ?? photo.storage_key}
      accessibilityLabel=""
      draggable={false}
      onError={() => {
        setFailed(true);
        onError?.();
      }}
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
