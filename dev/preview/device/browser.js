import { APP_RETURN_URL } from "@fourways/domain/schemas/payments";

const SHEET_STYLE = `
  width: 100%; max-width: none; margin: auto 0 0; padding: 16px; box-sizing: border-box;
  border: 0; border-radius: 16px 16px 0 0; font: 16px system-ui`;

const createElement = (tag, properties) => Object.assign(document.createElement(tag), properties);

export const browser = {
  open(url) {
    const { promise, resolve } = Promise.withResolvers();
    const sheet = createElement("dialog", {
      ariaLabel: "Browser",
      style: SHEET_STYLE,
      onclose: () => resolve(null),
    });
    const frame = createElement("iframe", {
      title: "Browser",
      // The stand-in's pages are served by this site, whatever its host name.
      src: new URL(url).pathname,
      style: "display: block; width: 100%; height: 70vh; border: 0; border-radius: 8px",
      // A frame cannot open a deep link, so it is read from the server's return page.
      onload() {
        const link = frame.contentDocument.querySelector(`a[href^="${APP_RETURN_URL}"]`);
        if (link) resolve(link.href);
      },
    });
    const closeButton = createElement("button", {
      textContent: "Done",
      style: "width: 100%; min-height: 48px; margin-top: 8px; font: inherit",
      onclick: () => sheet.close(),
    });

    sheet.append(frame, closeButton);
    document.body.append(sheet);
    sheet.showModal();
    return promise.finally(() => sheet.remove());
  },
};
