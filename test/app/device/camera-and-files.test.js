import { camera } from "@fourways/mobile/device/camera";
import { files } from "@fourways/mobile/device/files";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import { createFile } from "../support/create-file.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const URI = "file:///cache/ImagePicker/1.heic";
const PICKED = {
  canceled: false,
  assets: [{ uri: URI, type: "image", width: 3024, height: 4032 }],
};
const CANCELED = { canceled: true, assets: null };

beforeEach(() => jest.clearAllMocks());

describe("camera.pick", () => {
  test("resolves to null if the camera is denied", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      status: "denied",
      granted: false,
    });
    expect(await camera.pick("camera", 1)).toBeNull();
  });

  test("resolves to no URIs if the camera is closed", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      status: "granted",
      granted: true,
    });
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED);
    expect(await camera.pick("camera", 1)).toEqual([]);
  });

  test("needs no permission for the library", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);

    expect(await camera.pick("library", 3)).toEqual([URI]);
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });
});

test.each([
  ["a photo", PICKED, [URI]],
  ["nothing, as always on iOS", null, []],
  ["an error", { code: "ERR_FAILED_TO_WRITE_FILE", message: "Failed to write a file" }, []],
])("camera.recover reads a pending result that is %s", async (_name, result, expected) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await camera.recover()).toEqual(expected);
});

describe("camera.keep", () => {
  /** Mocks a 3024×4032 image, whose JPEG has `countBytes(height)` bytes. Returns its picked file. */
  function mockPortraitImage(countBytes) {
    let size = { width: 3024, height: 4032 };
    const saveAsync = async () => ({
      ...size,
      uri: createFile(Paths.cache, "ImageManipulator/encoded.jpg").uri,
      base64: "AAAA".repeat(countBytes(size.height) / 3),
    });
    jest.spyOn(ImageManipulator, "manipulate").mockReturnValue({
      resize: ({ height }) => (size = { width: height * 0.75, height }),
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    });
    return createFile(Paths.cache, "ImagePicker/original.heic");
  }

  test("limits the longer side to 1600 pixels", async () => {
    const { uri } = mockPortraitImage(() => 3);
    expect(await camera.keep(uri, "dana/1.jpg")).toEqual({ width: 1200, height: 1600 });
  });

  test("shrinks a photo further while its JPEG is too large", async () => {
    const { uri } = mockPortraitImage((height) => (height > 1280 ? 600_000 : 3));
    expect(await camera.keep(uri, "dana/2.jpg")).toEqual({ width: 960, height: 1280 });
  });

  test("deletes the original, with its GPS tags, even if it cannot be decoded", async () => {
    const original = createFile(Paths.cache, "ImagePicker/original.heic");
    jest.spyOn(ImageManipulator, "manipulate").mockReturnValue({
      renderAsync: () => Promise.reject(new Error("Could not load the image")),
      release() {},
    });

    await expect(camera.keep(original.uri, "dana/3.jpg")).rejects.toThrow("Could not load");
    expect(original.exists).toBe(false);
  });
});

test("camera.read resolves to null for a missing file", async () => {
  expect(await camera.read("dana/missing.jpg")).toBeNull();
});

test("camera.discard accepts a missing file, for which the library throws", () => {
  expect(() => camera.discard("dana/missing.jpg")).not.toThrow();
});

describe("files.share", () => {
  const RECEIPT = {
    url: "https://api.example.com/receipt",
    token: "token",
    name: "receipt.pdf",
    mimeType: "application/pdf",
  };

  test("downloads with the token, and shares the file under its name", async () => {
    const download = jest.spyOn(File, "downloadFileAsync");

    await files.share(RECEIPT);

    expect(download.mock.lastCall[2]).toEqual({ headers: { Authorization: "Bearer token" } });
    expect(shareAsync.mock.lastCall[0]).toMatch(/^file:.*\/receipt\.pdf$/);
  });

  test("shares one name twice, although a download does not overwrite", async () => {
    await files.share(RECEIPT);
    await files.share(RECEIPT);
    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test("opens no share sheet if the download fails", async () => {
    jest.spyOn(File, "downloadFileAsync").mockRejectedValueOnce(new Error("status: 404"));

    await expect(files.share(RECEIPT)).rejects.toThrow("404");
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
