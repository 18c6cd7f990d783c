import { useState } from "react";

import { Button, IconButton } from "#src/components/button";
import { ErrorNotice } from "#src/components/notice";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { useIsOffline } from "#src/hooks/use-connection";
import { useShareFile } from "#src/hooks/use-share-file";

import { monthAndYear, yearOf } from "./months.js";

export function ExportButton({ month }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="download" label="Export" onPress={() => setOpen(true)} />
      {isOpen && <ExportSheet month={month} onClose={() => setOpen(false)} />}
    </>
  );
}

function ExportSheet({ month, onClose }) {
  const share = useShareFile("text/csv");
  const offline = useIsOffline();
  const year = yearOf(month);

  function exporting(query) {
    const name = `fourways-earnings-${query.month ?? query.year}.csv`;
    return {
      offline,
      disabled: share.isPending,
      busy: share.isPending && share.variables.name === name,
      onPress: () => share.mutate({ path: "/earnings.csv", query, name }, { onSuccess: onClose }),
    };
  }

  return (
    <Sheet
      title="Export earnings"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={share.error} />
          <Button
            label={`Export ${monthAndYear(month)}`}
            icon="download"
            {...exporting({ month })}
          />
          <Button label={`Export all of ${year}`} variant="secondary" {...exporting({ year })} />
        </>
      }
    >
      <Text tone="soft">
        A CSV file for a spreadsheet or your bookkeeper. Each job has a row with its receipt number,
        customer, amount, refunds and fee.
      </Text>
    </Sheet>
  );
}
