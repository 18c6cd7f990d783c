import { formatMoney } from "@fourways/domain/money";
import express from "express";

import { TEST_CARDS } from "../../test-cards.js";
import { closingPage, questionPage, renderEntryPage } from "./page.js";

/** What a processor serves to people directly: card entry, the bank's check and payout set-up. */
export function createPages({ pagesUrl, cards, charges, payouts }) {
  const pages = express.Router().use(express.json(), express.urlencoded());

  // A relative redirect keeps the host name under which the preview was opened.
  const redirect = (res, url) => res.redirect(303, url.replace(new URL(pagesUrl).origin, ""));

  function finishPage(res, returnUrl, title) {
    if (returnUrl) redirect(res, returnUrl);
    else res.send(closingPage(title));
  }

  pages
    .route("/entry/:id")
    .get((_req, res) => res.send(renderEntryPage()))
    .post(async (req, res) => {
      const session = await cards.findEntrySession(req.params.id);
      if (!session) return res.status(404).send(closingPage("This page has expired"));

      const card = req.body?.answer === "wallet" ? TEST_CARDS.wallet : req.body;
      const { token, fields } = await cards.tokenize(card ?? {});
      if (token) redirect(res, `${session.return_url}?token=${token}`);
      else res.status(422).send(renderEntryPage(Object.values(fields)[0]));
    });

  pages.use("/cards", (req, res, next) => {
    res.set({ "Access-Control-Allow-Origin": "*", "Access-Control-Allow-Headers": "content-type" });
    return req.method === "OPTIONS" ? res.sendStatus(204) : next();
  });

  pages.post("/cards", async (req, res) => {
    const { token, fields } = await cards.tokenize(req.body ?? {});
    if (token) return res.json({ token });
    res.status(422).json({ error: { code: "invalid", message: Object.values(fields)[0], fields } });
  });

  pages
    .route("/bank/:ref")
    .get(async (req, res) => {
      const charge = await charges.find(req.params.ref);
      if (charge?.state !== "requires_action") return res.send(closingPage("Nothing to confirm"));
      const text = `Fourways wants to hold ${formatMoney(charge.amount_cents)} on your card.`;
      res.send(questionPage("Is this you?", text, { approve: "Approve", deny: "Deny" }));
    })
    .post(async (req, res) => {
      const isApproved = req.body?.answer !== "deny";
      await charges.answerBankCheck(req.params.ref, isApproved);
      const charge = await charges.find(req.params.ref);
      finishPage(res, charge?.return_url, isApproved ? "Payment approved" : "Payment denied");
    });

  pages
    .route("/payout-setup/:accountRef")
    .get((_req, res) => {
      const text = "Fourways will send your earnings to the test account ending in 6789.";
      res.send(questionPage("Set up payouts", text, { finish: "Finish set-up" }));
    })
    .post(async (req, res) => {
      const account = await payouts.finishSetup(req.params.accountRef);
      finishPage(res, account?.return_url, "Payouts are set up");
    });

  return pages;
}
