import { useFormDraft } from "@fourways/mobile/hooks/use-form-draft";
import { readFormDraft, useFormDrafts } from "@fourways/mobile/state/form-drafts";
import { act, renderHook } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

beforeEach(() => useFormDrafts.close());

function renderForm(defaultValues) {
  const { result, unmount } = renderHook(() => {
    const form = useForm({ defaultValues });
    useFormDraft("profile", form, { alwaysSaved: ["id"] });
    return form;
  });
  return { ...result.current, unmount };
}

function editNameAndLeave(...names) {
  const form = renderForm({ id: 1, name: "Old name", fee: "75" });
  for (const name of names) act(() => form.setValue("name", name));
  form.unmount();
}

test("a field that was not edited takes its current default", () => {
  editNameAndLeave("New name");

  const form = renderForm({ id: 2, name: "Old name", fee: "200" });

  expect(form.getValues()).toMatchObject({ name: "New name", fee: "200" });
});

test("a field in alwaysSaved is restored with the edits", () => {
  editNameAndLeave("New name");

  expect(renderForm({ id: 2, name: "Old name", fee: "75" }).getValues("id")).toBe(1);
});

test("an edit that was undone leaves no draft", () => {
  editNameAndLeave("New name", "Old name");

  expect(readFormDraft("profile")).toBeUndefined();
});
