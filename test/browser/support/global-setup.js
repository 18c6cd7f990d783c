export { buildPreview as default } from "@fourways/dev/built-preview";
