// Light and plain on purpose: these pages belong to a bank, not to Fourways.
const STYLE = `
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #eef1f6;
    color: #14203a; font: 17px/1.45 system-ui, sans-serif }
  main { box-sizing: border-box; width: min(100% - 32px, 400px); padding: 28px 24px;
    background: #fff; border-radius: 14px; box-shadow: 0 8px 30px #14203a1f }
  header { color: #4c5873; font-size: 13px; font-weight: 600; letter-spacing: .08em;
    text-transform: uppercase }
  h1 { margin: 10px 0; font-size: 25px; line-height: 1.2 }
  p { margin: 0 0 12px; color: #3b4763 }
  button { width: 100%; min-height: 52px; margin-top: 10px; border: 1px solid #1d46b8;
    border-radius: 10px; background: #fff; color: #1d46b8; font: inherit; font-weight: 600;
    cursor: pointer }
  button:first-of-type { background: #1d46b8; color: #fff }
  .wallet button { border-color: #000; background: #000 }
  .divider { margin: 18px 0 6px; text-align: center }
  .fields { display: grid; grid-template-columns: 1fr 1fr; gap: 10px; margin-bottom: 6px }
  label { font-size: 14px; font-weight: 600 }
  label:first-child { grid-column: span 2 }
  input { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 12px;
    border: 1px solid #7c88a3; border-radius: 10px; font: 17px system-ui }
  [role=alert] { color: #b3122f }`;

const page = (title, content) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><header>Stand-in bank</header><h1>${title}</h1>${content}</main>
</html>`;

const button = ([answer, label]) => `<button name="answer" value="${answer}">${label}</button>`;

/** A page that posts the chosen key of `answers` back to its own address. */
export const questionPage = (title, text, answers) =>
  page(
    title,
    `<p>${text}</p><form method="post">${Object.entries(answers).map(button).join("")}</form>`,
  );

export const closingPage = (title) =>
  page(title, "<p>You can close this and go back to Fourways.</p>");

const CARD_FIELDS = {
  number: "Card number",
  exp_month: "Month",
  exp_year: "Year",
  cvc: "Security code",
  postal_code: "ZIP",
};

const renderField = ([name, label]) =>
  `<label>${label}<input name="${name}" inputmode="numeric" required></label>`;

export const renderEntryPage = (error) =>
  page(
    "Save a way to pay",
    `<form method="post" class="wallet">${button(["wallet", "Use test wallet"])}</form>
    <p class="divider">or enter a card</p>
    ${error ? `<p role="alert">${error}</p>` : ""}
    <form method="post">
      <div class="fields">${Object.entries(CARD_FIELDS).map(renderField).join("")}</div>
      ${button(["card", "Save card"])}
    </form>`,
  );
