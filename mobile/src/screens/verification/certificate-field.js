import { useState } from "react";
import { useController } from "react-hook-form";

import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { ListRow } from "#src/components/list-row";
import { Field } from "#src/components/text-field";
import { usePhotoPicker } from "#src/hooks/use-photo-picker";
import { usePorts } from "#src/hooks/use-ports";
import { PhotoThumb } from "#src/screens/photos/photo-thumb";
import { PickerProblem } from "#src/screens/photos/picker-problem";

const HINT = "Name and dates must show";
const SOURCES = [
  { source: "camera", label: "Camera", icon: "camera" },
  { source: "library", label: "Library", icon: "images" },
];
const FILL = { flexGrow: 1 };

export function CertificateField({ control }) {
  const { camera } = usePorts();
  const { field, fieldState } = useController({ control, name: "photo" });
  const photo = field.value;
  const [isRetaking, setRetaking] = useState(false);
  const picker = usePhotoPicker("insurance-certificate", ({ file }) => {
    if (photo?.file) camera.discard(photo.file);
    field.onChange({ file });
    setRetaking(false);
  });

  return (
    <Field label="Insurance certificate" hint={!photo && HINT} error={fieldState.error?.message}>
      {photo && (
        <ListRow
          picture={<PhotoThumb photo={{ ...photo, path: "/me/verification/photo" }} size={56} />}
          title="Photo added"
          caption={HINT}
        >
          <Button
            label="Retake"
            variant="link"
            aria-expanded={isRetaking}
            onPress={() => setRetaking(!isRetaking)}
          />
        </ListRow>
      )}
      {(!photo || isRetaking) && (
        <Row gap="xs" wrap>
          {SOURCES.map(({ source, ...button }) => (
            <Button
              key={source}
              {...button}
              variant="secondary"
              size="compact"
              busy={picker.preparing > 0}
              style={FILL}
              onPress={() => picker.pick(source)}
            />
          ))}
        </Row>
      )}
      <PickerProblem problem={picker.problem} />
    </Field>
  );
}
