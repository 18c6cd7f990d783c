import { TEST_CARDS } from "@fourways/dev/test-cards";

import { answerPage } from "#test/support/jobs";
import { startWorld } from "#test/support/world";

export default async function openStandIn() {
  const { processor, close } = await startWorld();
  const { visa, declined, bankCheck } = TEST_CARDS;
  return {
    processor,
    cards: { approved: visa, declined, bankCheck },
    async enterHostedCard(url, card) {
      const body = new URLSearchParams(card);
      const response = await fetch(url, { method: "POST", body, redirect: "manual" });
      return response.headers.get("location");
    },
    passBankCheck: (url) => answerPage(url, "approve"),
    finishPayoutSetup: (url) => answerPage(url, "finish"),
    close,
  };
}
