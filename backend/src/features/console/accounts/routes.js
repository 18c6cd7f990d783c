import { waiveInheritedBalance } from "#src/features/resolutions/waive-debt";
import { searchText } from "@fourways/domain/schemas/console";
import {
  approvalSchema,
  rejectionSchema,
  requiredReasonSchema,
} from "@fourways/domain/schemas/moderation";
import * as z from "zod";

import { removeComment, removeRating } from "#src/features/ratings/remove-rating";
import { closeReport } from "#src/features/reports/close-report";
import { suspendAccount, unsuspendAccount } from "#src/features/suspension/suspend-account";
import {
  approveVerification,
  rejectVerification,
} from "#src/features/verification/decide-verification";
import { readInsurancePhoto } from "#src/features/verification/show-verification";
import { pageOf, pageQuery, timeAndId } from "#src/platform/paging";

import { defineAction, defineRoute } from "../define-route.js";
import { listAccounts, listRatedJobs, showAccount } from "./read-accounts.js";
import {
  accountDetailResponse,
  accountRowResponse,
  isTruncated,
  ratedJobResponse,
} from "./responses.js";
import { ACCOUNT_FILTERS } from "./search-sql.js";

const filter = z.enum(Object.keys(ACCOUNT_FILTERS), "Choose truckers, providers or suspended.");

export const accountRoutes = [
  defineRoute("get", "/accounts", {
    summary: "Accounts, newest first. `q` is a name, a phone, an email or an id",
    query: pageQuery(timeAndId).extend({ q: searchText.optional(), filter: filter.optional() }),
    response: pageOf(accountRowResponse).extend({ is_truncated: isTruncated }),
    handle: (context, { query }) => listAccounts(context, query),
  }),
  defineRoute("get", "/accounts/:id", {
    summary: "An account, with its verification, balance, debts and reports",
    response: accountDetailResponse,
    handle: (context, { params }) => showAccount(context, params.id),
  }),
  defineRoute("get", "/accounts/:id/ratings", {
    summary: "The ratings that an account gave or got",
    query: pageQuery(timeAndId),
    response: pageOf(ratedJobResponse),
    handle: (context, { params, query }) => listRatedJobs(context, params.id, query),
  }),
  defineRoute("get", "/accounts/:id/insurance-photo", {
    summary: "A provider's insurance certificate, as a JPEG",
    responseType: "image/jpeg",
    async handle(context, { params, res }) {
      const jpeg = await readInsurancePhoto(context, params.id);
      res.type("jpeg").send(jpeg);
    },
  }),
  defineAction("/accounts/:id/verify", {
    summary: "Verify a provider",
    body: approvalSchema.extend(requiredReasonSchema.shape),
    operation: approveVerification,
  }),
  defineAction("/accounts/:id/reject", {
    summary: "Reject or revoke a provider's verification",
    body: rejectionSchema,
    operation: rejectVerification,
  }),
  defineAction("/accounts/:id/suspend", {
    summary: "Suspend an account",
    body: requiredReasonSchema,
    operation: suspendAccount,
  }),
  defineAction("/accounts/:id/unsuspend", {
    summary: "End a suspension",
    body: requiredReasonSchema,
    operation: unsuspendAccount,
  }),
  defineAction("/accounts/:id/waive", {
    summary: "Cancel the negative balance that a provider inherited",
    body: requiredReasonSchema,
    operation: waiveInheritedBalance,
  }),
  defineAction("/ratings/:id/remove", {
    summary: "Remove a rating and its comment",
    body: requiredReasonSchema,
    operation: removeRating,
  }),
  defineAction("/ratings/:id/remove-comment", {
    summary: "Remove a rating's comment, and keep its stars",
    body: requiredReasonSchema,
    operation: removeComment,
  }),
  defineAction("/reports/:id/close", {
    summary: "Take a report off the queue",
    body: requiredReasonSchema,
    operation: closeReport,
  }),
];
