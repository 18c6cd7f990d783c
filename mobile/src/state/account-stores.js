import { useChatOutbox } from "./chat-outbox.js";
import { useFormDrafts } from "./form-drafts.js";
import { useReadMarks } from "./read-marks.js";
import { useRequestDraft } from "./request-draft.js";

export const accountStores = [useRequestDraft, useChatOutbox, useFormDrafts, useReadMarks];
