import { useFocusEffect, useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback } from "react";

import { Button } from "#src/components/button";
import { ListRow } from "#src/components/list-row";
import { useUndoPass } from "#src/hooks/use-inquiries";

/** For Leads: offers Undo for the lead in its `passed` parameter, until the provider leaves. */
export function PassedNotice() {
  const { passed: requestId } = useLocalSearchParams();
  const navigation = useNavigation();
  const dismiss = useCallback(() => navigation.setParams({ passed: undefined }), [navigation]);
  useFocusEffect(useCallback(() => dismiss, [dismiss]));
  return requestId ? <UndoRow key={requestId} requestId={requestId} onUndone={dismiss} /> : null;
}

function UndoRow({ requestId, onUndone }) {
  const undo = useUndoPass(requestId);
  return (
    <ListRow
      role="status"
      icon="bell-off"
      iconTone="muted"
      title="You passed on a lead"
      caption={undo.error?.message ?? "No more alerts for it."}
    >
      <Button
        label="Undo"
        variant="link"
        busy={undo.isPending}
        onPress={() => undo.mutate(undefined, { onSuccess: onUndone })}
      />
    </ListRow>
  );
}
