import { Button } from "#src/components/button";
import { Summary } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { Panel } from "#src/components/panel";

/** Runs a `mutation`, whose error its card shows. Resolves to whether it succeeded. */
export const tryMutation = (mutation, variables) =>
  mutation.mutateAsync(variables).then(
    () => true,
    () => false,
  );

/** One question for the driver. It is amber if a provider `isWaiting` for the answer. */
export const PromptCard = ({ title, caption, isWaiting, error, skipButton, children }) => (
  <Panel
    role="group"
    aria-label={`Question: ${title}`}
    leading={isWaiting}
    tone={isWaiting && "amber"}
  >
    <Summary
      icon={isWaiting && "message-square-text"}
      iconTone="amber"
      title={title}
      caption={caption}
    >
      <Button label="Skip" spokenLabel={`Skip: ${title}`} variant="link" {...skipButton} />
    </Summary>
    {children}
    <ErrorNotice error={error} />
  </Panel>
);
