import { Button } from "#src/components/button";
import { ConfirmSheet, Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { useIsOffline } from "#src/hooks/use-connection";
import { useBlockAuthor } from "#src/hooks/use-reports";

const EFFECTS_BY_SUBJECT = {
  request: "You won't get their requests, and any quote that you sent them is withdrawn.",
  chat: "You'll never be matched again. A job that's under way goes on, and its chat closes when it ends.",
  question: "They won't get your requests, and their questions and any quote are withdrawn.",
  comment: "You won't see their comments, and you'll never be matched.",
};

export function BlockSheet({ target, authorName, onClose, onBlocked }) {
  const block = useBlockAuthor(onBlocked);
  const isOffline = useIsOffline();

  if (block.isSuccess) {
    return (
      <Sheet title="Blocked" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <Text tone="soft">You can undo this in Settings, under Blocked accounts.</Text>
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={`Block ${authorName}?`}
      message={`${EFFECTS_BY_SUBJECT[target.subject]} They aren't told, and you can undo it in Settings.`}
      confirm={{
        label: "Block",
        variant: "danger",
        icon: "ban",
        busy: block.isPending,
        offline: isOffline,
        onPress: () => block.mutate(target),
      }}
      error={block.error}
      onClose={onClose}
    />
  );
}
