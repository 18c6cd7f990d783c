import { camera } from "@fourways/mobile/device/camera";
import { files } from "@fourways/mobile/device/files";
import { tokenStore } from "@fourways/mobile/device/token-store";
import { createSession } from "@fourways/mobile/services/session";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { createFile } from "./support/create-file.js";

const device = { tokenStore, storage: AsyncStorage, camera, files };

const listFileNames = (directory) =>
  directory.list().flatMap((entry) => (entry instanceof File ? entry.name : listFileNames(entry)));

let session;
beforeEach(async () => {
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  session = createSession(device);
  await session.begin({ token: "token", user: { id: "dana" } });
});
afterEach(() => {
  Image.clearMemoryCache.mockRestore();
  Image.clearDiskCache.mockRestore();
});

const signOut = () => session.signOut();
const deleteAccount = () => session.endForGood(async () => {});
const startSignedOut = () => createSession(device).restore();

describe.each([
  ["sign-out", signOut],
  ["account deletion", deleteAccount],
  ["a signed-out start", startSignedOut],
])("%s", (_name, endSession) => {
  test("deletes the shared document and the temporary photos", async () => {
    await files.share({ url: "https://api.example.com/receipt", name: "receipt.pdf" });
    createFile(Paths.cache, "ImagePicker/original.heic");
    createFile(Paths.cache, "ImageManipulator/encoded.jpg");
    expect(listFileNames(Paths.cache)).toHaveLength(3);

    await endSession();

    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  test("clears the image cache", async () => {
    await endSession();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

describe("the photos of unsent drafts", () => {
  beforeEach(() => {
    createFile(Paths.document, "unsent-photos/dana/dana.jpg");
    createFile(Paths.document, "unsent-photos/lee/lee.jpg");
  });

  test("survive sign-out, like their drafts", async () => {
    await signOut();
    expect(listFileNames(Paths.document)).toContain("dana.jpg");
  });

  test("survive a sign-out that follows a deletion with no response", async () => {
    const deletion = session.endForGood(() => Promise.reject({ status: 0 }));
    await expect(deletion).rejects.toEqual({ status: 0 });

    await signOut();
    expect(listFileNames(Paths.document)).toContain("dana.jpg");
  });

  test("are deleted with their own account only", async () => {
    await deleteAccount();
    expect(listFileNames(Paths.document)).toEqual(["lee.jpg"]);
  });
});
