import { ErrorNotice, Notice } from "#src/components/notice";

export const wasUnanswered = (error) => error?.status === 0;

export function SignInTrouble({ error }) {
  if (!wasUnanswered(error)) return <ErrorNotice title="Sign-in failed" error={error} />;
  return (
    <Notice icon={error.code === "timeout" ? "hourglass" : "wifi-off"} message={error.message} />
  );
}
