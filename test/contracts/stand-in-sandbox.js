import { TEST_CARDS } from "@fourways/dev/test-cards";

import { answerPage } from "#test/support/jobs";
import { startWorld } from "#test/support/world";

export default async function openStandIn() {
  const { processor, close } = await startWorld();
  const { visa, declined, bankCheck } = TEST_CARDS;
  return {
    processor,
    cards: { approved: visa, declined, bankCheck },
    passBankCheck: (url) => answerPage(url, "approve"),
    finishPayoutSetup: (url) => answerPage(url, "finish"),
    close,
  };
}
