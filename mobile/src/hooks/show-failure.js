import { get } from "react-hook-form";

/**
 * Puts a failed call on a react-hook-form `form`: each 422 message under its field, and anything
 * else in `errors.root`, for an ErrorNotice. What was typed stays as it was.
 */
export function showFailure(form, error) {
  const placed = Object.entries(error.fields ?? {}).filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  for (const [name, message] of placed) form.setError(name, { message });
  if (placed.length === 0) form.setError("root", { message: error.message });
}

/** Sends the valid values of `form` through `mutation`, and shows any failure on the form. */
export const createSubmitHandler = (form, mutation, onSuccess) =>
  form.handleSubmit((values) =>
    mutation.mutateAsync(values).then(onSuccess, (error) => showFailure(form, error)),
  );
