import { isVerifiedAt } from "@fourways/domain/verification";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "#src/services/query-keys";
import { postPhotoForm } from "#src/services/upload-photo";

import { useUser } from "./use-account.js";
import { useNow } from "./use-now.js";
import { usePorts } from "./use-ports.js";

export function useIsVerified() {
  const { provider } = useUser();
  return isVerifiedAt(provider ?? {}, useNow());
}

export function useVerification() {
  const { api } = usePorts();
  return useQuery({ queryKey: queryKeys.verification, queryFn: () => api.get("/me/verification") });
}

/** `photo` is a new `{ file }` on the phone, or the `{ storage_key }` that the server already has. */
export function useSubmitVerification(onSent) {
  const ports = usePorts();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ photo, ...fields }) =>
      postPhotoForm(ports, "/me/verification", { fields, file: photo.file }),
    onSuccess(verification, { photo }) {
      onSent();
      queryClient.setQueryData(queryKeys.verification, verification);
      queryClient.invalidateQueries({ queryKey: queryKeys.account });
      if (photo.file) ports.camera.discard(photo.file);
    },
  });
}
