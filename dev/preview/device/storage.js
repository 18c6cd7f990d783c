// Each tab is a phone of its own, and so is each named frame within a tab.
function shelf(name) {
  const prefix = `${window.name}/${name}/`;
  const keyOf = (key) => prefix + key;
  return {
    getItem: async (key) => sessionStorage.getItem(keyOf(key)),
    setItem: async (key, value) => sessionStorage.setItem(keyOf(key), value),
    removeItem: async (key) => sessionStorage.removeItem(keyOf(key)),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export const storage = shelf("storage");

const keychain = shelf("keychain");

export const tokenStore = {
  read: () => keychain.getItem("token"),
  write: (token) => keychain.setItem("token", token),
  clear: () => keychain.removeItem("token"),
};
