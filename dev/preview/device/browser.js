import { showSystemSheet } from "./system-sheet.js";

export const browser = {
  async open(url) {
    const page = Object.assign(document.createElement("iframe"), {
      title: "Browser",
      src: url,
      style: "display: block; width: 100%; height: 70vh; border: 0; border-radius: 8px",
    });
    await showSystemSheet("Browser", page, ["Done"]);
  },
};
