const LOOK = `
  width: 100%; max-width: none; margin: auto 0 0; padding: 16px; box-sizing: border-box;
  border: 0; border-radius: 16px 16px 0 0; font: 16px system-ui`;

/**
 * Covers the app as the phone's own sheets do, with `content` over a row of `choices`.
 * Resolves to the choice that closed it.
 */
export function showSystemSheet(title, content, choices) {
  const sheet = Object.assign(document.createElement("dialog"), { ariaLabel: title, style: LOOK });
  const buttons = choices.map((choice) =>
    Object.assign(document.createElement("button"), {
      textContent: choice,
      style: "width: 100%; min-height: 48px; margin-top: 8px; font: inherit",
      onclick: () => sheet.close(choice),
    }),
  );
  sheet.append(content, ...buttons);
  document.body.append(sheet);
  sheet.showModal();

  return new Promise((resolve) => {
    sheet.onclose = () => {
      sheet.remove();
      resolve(sheet.returnValue);
    };
  });
}
