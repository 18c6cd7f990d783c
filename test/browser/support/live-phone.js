import { expect } from "@playwright/test";

/**
 * Opens a phone and waits until the server is answering on its socket, so that it misses no push.
 * Its `link` can `silence` the open socket without closing it, or `cut` all of them until `mend`.
 */
export async function openLivePhone(openPhone, person, path, prepare) {
  const link = { isCut: false, isHeard: false };

  function relay(app) {
    if (link.isCut) return app.close();
    const server = app.connectToServer();
    server.onMessage((frame) => {
      link.isHeard = true;
      app.send(frame);
    });
    server.send(JSON.stringify({ type: "ping" }));

    link.silence = () => [app, server].forEach((end) => end.onMessage(() => {}));
    link.mend = () => (link.isCut = false);
    link.cut = () => {
      link.isCut = true;
      return app.close();
    };
  }

  const phone = await openPhone(person, path, {
    async prepare(page) {
      await page.routeWebSocket(/\/ws\?/, relay);
      await prepare?.(page);
    },
  });
  await expect.poll(() => link.isHeard).toBe(true);
  return Object.assign(phone, { link });
}
