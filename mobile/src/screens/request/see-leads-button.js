import { router } from "expo-router";

import { Button } from "#src/components/button";

export const SeeLeadsButton = () => (
  <Button
    label="See leads"
    variant="secondary"
    size="compact"
    onPress={() => router.navigate("/leads")}
  />
);
