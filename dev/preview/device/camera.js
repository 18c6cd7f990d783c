import { compressToJpeg, photoPicker } from "@fourways/mobile/device/photo-picker";

const keyOf = (file) => `${window.name}/photos/${file}`;
const uriOf = (file) => sessionStorage.getItem(keyOf(file));

/** The phone's own picker and converter. sessionStorage's `dev/camera` can be set to "denied". */
export const camera = {
  ...photoPicker,
  pick: async (source, limit) =>
    source === "camera" && sessionStorage.getItem("dev/camera") === "denied"
      ? null
      : photoPicker.pick(source, limit),
  async keep(uri, file) {
    const { base64, width, height } = await compressToJpeg(uri, URL.revokeObjectURL);
    sessionStorage.setItem(keyOf(file), `data:image/jpeg;base64,${base64}`);
    return { width, height };
  },
  uriOf,
  read: async (file) => uriOf(file) && (await fetch(uriOf(file))).blob(),
  discard: (file) => sessionStorage.removeItem(keyOf(file)),
  discardAll(accountId) {
    for (const key of Object.keys(sessionStorage)) {
      if (key.startsWith(keyOf(accountId))) sessionStorage.removeItem(key);
    }
  },
};
