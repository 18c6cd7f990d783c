import { openSettings } from "expo-linking";

import { Button } from "#src/components/button";
import { Notice } from "#src/components/notice";

/** Shows the `problem` of a `usePhotoPicker`, and nothing when there is none. */
export const PickerProblem = ({ problem }) =>
  problem && (
    <Notice icon="camera" message={problem.message}>
      {problem.isDenied && (
        <Button
          label="Open phone settings"
          variant="secondary"
          size="compact"
          onPress={() => openSettings().catch(() => {})}
        />
      )}
    </Notice>
  );
