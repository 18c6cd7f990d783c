import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

/**
 * A form that `schema` validates. `createSubmitHandler(send)` shows a refusal of `send(values)`
 * beside the field that it names, or else as `error`. `getFieldProps` fits `TextField`.
 */
export function useApiForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  function showError({ message, fields = {} }) {
    const name = Object.keys(fields).find((field) => field in defaultValues);
    form.setError(name ?? "root", { message: fields[name] ?? message }, { shouldFocus: true });
  }

  return {
    form,
    isSubmitting,
    error: errors.root?.message,
    getFieldProps: (name) => ({ ...form.register(name), error: errors[name]?.message }),
    createSubmitHandler: (send) => form.handleSubmit((values) => send(values).catch(showError)),
  };
}
