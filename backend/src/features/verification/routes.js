import { verificationSchema } from "@fourways/domain/schemas/verification";

import { readUpload, uploadForm } from "#src/features/photos/read-upload";

import { verificationResponse } from "./responses.js";
import { readInsurancePhoto, showVerification } from "./show-verification.js";
import { submitVerification } from "./submit-verification.js";

const verificationForm = verificationSchema.extend({
  photo: uploadForm.shape.photo.describe("The insurance certificate. Left out, the last is kept"),
});

export const routes = [
  {
    method: "get",
    path: "/me/verification",
    summary: "Whether the provider is verified, and what it last submitted",
    actors: ["provider"],
    response: verificationResponse,
    handle: (context, { actor }) => showVerification(context, actor.id),
  },
  {
    method: "post",
    path: "/me/verification",
    summary: "Ask to be verified, or renew. It replaces the previous submission",
    actors: ["provider"],
    limit: { points: 20, seconds: 60 },
    multipart: verificationForm,
    response: verificationResponse,
    async handle(context, { actor, req, res }) {
      await submitVerification(context, actor, await readUpload(req, res, verificationForm));
      return showVerification(context, actor.id);
    },
  },
  {
    method: "get",
    path: "/me/verification/photo",
    summary: "The provider's own insurance certificate, as a JPEG",
    actors: ["provider"],
    responseType: "image/jpeg",
    async handle(context, { actor, res }) {
      const jpeg = await readInsurancePhoto(context, actor.id);
      res.type("jpeg").send(jpeg);
    },
  },
];
