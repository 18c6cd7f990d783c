import { DAY, SECOND } from "@fourways/domain/time";

import { addPhoto } from "./add-photo.js";
import { readPhoto } from "./read-photo.js";
import { readUpload, uploadForm } from "./read-upload.js";
import { removeFinalPhoto } from "./remove-final-photo.js";
import { photoResponse, photoSizeQuery } from "./responses.js";

export const routes = [
  {
    method: "post",
    path: "/requests/:id/photos",
    summary: "Add a JPEG to a request, or stage it for one that is about to be posted",
    actors: ["trucker", "provider"],
    limit: { points: 120, seconds: 60 },
    multipart: uploadForm,
    status: 201,
    response: photoResponse,
    handle: async (context, { actor, params, req, res }) =>
      addPhoto(context, actor, params.id, await readUpload(req, res)),
  },
  {
    method: "delete",
    path: "/requests/:id/photos/completion",
    summary: "Take back the final photo of a job that is still running",
    actors: ["provider"],
    status: 204,
    handle: (context, { actor, params }) => removeFinalPhoto(context, actor, params.id),
  },
  {
    method: "get",
    path: "/photos/:key",
    summary: "A photo or its thumbnail, as a JPEG",
    actors: ["trucker", "provider", "payer", "link"],
    query: photoSizeQuery,
    responseType: "image/jpeg",
    async handle(context, { actor, params, query, res }) {
      const jpeg = await readPhoto(context, actor, params.key, query.size);
      res.set("Cache-Control", `private, max-age=${DAY / SECOND}, immutable`);
      res.vary("Authorization").type("jpeg").send(jpeg);
    },
  },
];
