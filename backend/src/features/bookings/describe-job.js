import { describeRoughPlace } from "@fourways/domain/rough-place";

/** Identifies a job to a provider, who may have several. */
export const describeJob = (request) => `${request.service_label} at ${request.address}`;

/** As `describeJob`, for providers that have not won it, and so may not know where it is. */
export const describeLead = (request) =>
  `${request.service_label} · ${describeRoughPlace(request)}`;
