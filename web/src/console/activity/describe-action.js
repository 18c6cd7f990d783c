import { formatMoney } from "@fourways/domain/money";
import { OPERATOR_ACTION_LABELS } from "@fourways/domain/operator-actions";

import { dotted } from "#console/format.js";

export const describeAction = ({ action, amount_cents }) =>
  dotted(OPERATOR_ACTION_LABELS[action], amount_cents && formatMoney(amount_cents));

export const getOperatorName = ({ operator_name }) => operator_name ?? "Command line";
