import { router } from "expo-router";

import { Button } from "#src/components/button";

export const EditRequestButton = ({ request }) =>
  request.status === "open" && (
    <Button
      label="Add or change details"
      icon="pencil"
      variant="secondary"
      size="compact"
      onPress={() => router.push(`/request/${request.id}/edit`)}
    />
  );
