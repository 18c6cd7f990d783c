/** Identifies a job to a provider, who may have several. */
export const describeJob = (request) => `${request.service_label} at ${request.address}`;
