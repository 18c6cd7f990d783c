import { Button } from "#src/components/button";
import { Header } from "#src/components/header";
import { ListRow } from "#src/components/list-row";
import { ErrorNotice } from "#src/components/notice";
import { QueryList } from "#src/components/query-list";
import { Screen } from "#src/components/screen";
import { EmptyState } from "#src/components/states";
import { dotted, formatDay } from "#src/design/format";
import { useBlocks, useUnblock } from "#src/hooks/use-reports";

const ANONYMOUS_AUTHORS = {
  request: "A driver",
  comment: "A comment's author",
  question: "A question's author",
};

export function BlockedAccountsScreen() {
  const query = useBlocks();
  const unblock = useUnblock();

  function renderBlock({ id, subject, name, service_label, created_at }) {
    const title = name ?? ANONYMOUS_AUTHORS[subject];
    return (
      <ListRow
        icon="ban"
        iconTone="muted"
        title={title}
        caption={dotted(service_label, `Blocked ${formatDay(created_at)}`)}
        lines={2}
      >
        <Button
          label="Unblock"
          spokenLabel={`Unblock ${title}`}
          variant="link"
          busy={unblock.isPending && unblock.variables === id}
          onPress={() => unblock.mutate(id)}
        />
      </ListRow>
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <>
          <Header title="Blocked accounts" />
          <ErrorNotice error={unblock.error} />
        </>
      }
    >
      <QueryList
        query={query}
        items={query.data?.items ?? []}
        renderItem={renderBlock}
        empty={
          <EmptyState
            icon="shield-check"
            title="You haven't blocked anyone"
            message="To block someone, tap the flag on their request, chat or comment."
          />
        }
      />
    </Screen>
  );
}
