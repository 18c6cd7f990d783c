import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button, IconButton } from "#src/components/button";
import { ListRow } from "#src/components/list-row";
import { Sheet } from "#src/components/sheet";
import { ImageSkeleton } from "#src/components/skeleton";
import { colors, radius } from "#src/design/tokens";
import { usePhotoPicker } from "#src/hooks/use-photo-picker";
import { usePorts } from "#src/hooks/use-ports";
import { PhotoImage } from "#src/screens/photos/photo-image";
import { PickerProblem } from "#src/screens/photos/picker-problem";

const PREVIEW_HEIGHT = 260;

export function AttachPhotoButton({ requestId, onPick }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="camera" label="Add a photo" onPress={() => setOpen(true)} />
      {isOpen && (
        <PhotoSheet requestId={requestId} onPick={onPick} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

/** Previews the photo before sending it, because a sent message cannot be deleted. */
function PhotoSheet({ requestId, onPick, onClose }) {
  const { camera } = usePorts();
  const [photo, setPhoto] = useState(null);
  const { pick, preparing, problem } = usePhotoPicker(`chat/${requestId}`, setPhoto);

  function sendPhoto() {
    onPick(photo);
    onClose();
  }

  function discardPhoto() {
    if (photo) camera.discard(photo.file);
    onClose();
  }

  return (
    <Sheet
      title="Send a photo"
      onClose={discardPhoto}
      footer={photo && <Button label="Send photo" icon="send" onPress={sendPhoto} />}
    >
      {photo && (
        <View style={styles.preview}>
          <PhotoImage photo={photo} contentFit="contain" alt="The photo to send" />
        </View>
      )}
      {!photo && preparing > 0 && <ImageSkeleton height={PREVIEW_HEIGHT} />}
      {!photo && preparing === 0 && (
        <>
          <ListRow icon="camera" title="Take a photo" onPress={() => pick("camera")} />
          <ListRow
            icon="images"
            iconTone="violet"
            title="Choose from library"
            onPress={() => pick("library")}
          />
        </>
      )}
      <PickerProblem problem={problem} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    borderRadius: radius.panel,
    backgroundColor: colors.page,
    overflow: "hidden",
  },
});
