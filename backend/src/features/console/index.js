const PAGE_PATHS = ["", "/jobs{/:id}", "/accounts{/:id}", "/money", "/activity"];

export const operatorConsole = {
  pages: [{ paths: PAGE_PATHS.map((path) => `/console${path}`), file: "console.html" }],
};
