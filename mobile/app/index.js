export { EntryScreen as default } from "#src/screens/shell/entry-screen";
