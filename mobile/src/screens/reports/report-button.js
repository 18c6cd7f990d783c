import { useState } from "react";

import { Button, IconButton } from "#src/components/button";

import { ReportSheet } from "./report-sheet.js";

/** A link, or with `isIconOnly` a square button, that opens a ReportSheet with the other props. */
export function ReportButton({ isIconOnly, ...sheet }) {
  const [isOpen, setOpen] = useState(false);
  const button = {
    label: `Report this ${sheet.subject}`,
    icon: "flag",
    onPress: () => setOpen(true),
  };
  return (
    <>
      {isIconOnly ? <IconButton {...button} /> : <Button {...button} variant="link" />}
      {isOpen && <ReportSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
