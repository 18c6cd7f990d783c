import { formatMoney } from "@fourways/domain/money";

import { TEST_CARDS } from "../../test-cards.js";
import { showSystemSheet } from "./system-sheet.js";

export const wallet = {
  async requestToken({ amountCents, payee }) {
    const pay = `Pay ${formatMoney(amountCents)}`;
    const choice = await showSystemSheet("Test wallet", `Test wallet: ${payee}`, [pay, "Not now"]);
    return choice === pay ? TEST_CARDS.wallet.token : null;
  },
};
