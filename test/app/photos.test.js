import { camera } from "@fourways/mobile/device/camera";
import { usePhotoPicker } from "@fourways/mobile/hooks/use-photo-picker";
import { Ports } from "@fourways/mobile/hooks/use-ports";
import { useFormDrafts } from "@fourways/mobile/state/form-drafts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderHook, waitFor } from "@testing-library/react-native";
import { Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";

import { createFile } from "./support/create-file.js";

const SIZE = { width: 4, height: 3 };

test("saving a photo deletes the picker's and the encoder's temporary files", async () => {
  const pickedFile = createFile(Paths.cache, "ImagePicker/original.heic");
  const encodedFile = createFile(Paths.cache, "ImageManipulator/encoded.jpg");
  const jpeg = { ...SIZE, uri: encodedFile.uri, base64: "/9j/" };
  const image = { ...SIZE, saveAsync: async () => jpeg, release() {} };
  jest
    .spyOn(ImageManipulator, "manipulate")
    .mockReturnValue({ renderAsync: async () => image, release() {} });

  await camera.keep(pickedFile.uri, "dana/photo.jpg");

  expect(await (await camera.read("dana/photo.jpg")).base64()).toBe(jpeg.base64);
  expect([pickedFile.exists, encodedFile.exists]).toEqual([false, false]);
});

describe("after the process is killed while the camera is open", () => {
  let cameraStub;

  function renderPicker(pickerId, onPhoto) {
    const wrapper = (props) => <Ports value={{ camera: cameraStub }} {...props} />;
    return renderHook(() => usePhotoPicker(pickerId, onPhoto), { wrapper });
  }

  beforeEach(async () => {
    cameraStub = {
      pick: () => new Promise(() => {}),
      recover: jest.fn(async () => ["file:///photo.heic"]),
      keep: async () => SIZE,
    };
    await useFormDrafts.open(AsyncStorage, "dana");
    const { result, unmount } = renderPicker("chat/1");
    result.current.pick("camera");
    unmount();
    await useFormDrafts.open(AsyncStorage, "dana");
  });

  test("the picker that opened it receives the photo, once", async () => {
    const onPhoto = jest.fn();
    renderPicker("chat/1", onPhoto);
    await waitFor(() => expect(onPhoto).toHaveBeenCalledWith(expect.objectContaining(SIZE)));

    renderPicker("chat/1", onPhoto);
    expect(cameraStub.recover).toHaveBeenCalledTimes(1);
  });

  test("a different picker does not receive the photo", () => {
    renderPicker("chat/2");
    expect(cameraStub.recover).not.toHaveBeenCalled();
  });
});
