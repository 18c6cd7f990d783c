import assert from "node:assert/strict";
import { test } from "node:test";

import sharp from "sharp";

import { cleanJpeg } from "../jpeg.js";

const createJpeg = (side) =>
  sharp({ create: { width: side, height: side, channels: 3, background: "gray" } })
    .jpeg({ progressive: true })
    .toBuffer();

test("one account's queued uploads do not hold up another's", async () => {
  const [large, small] = [await createJpeg(1500), await createJpeg(100)];
  const finishOrder = [];
  const upload = (bytes, uploaderId) =>
    cleanJpeg(bytes, uploaderId).then(() => finishOrder.push(uploaderId));

  await Promise.all([
    ...Array.from({ length: 10 }, () => upload(large, "busy")),
    upload(small, "other"),
  ]);

  assert.ok(finishOrder.indexOf("other") < 5, finishOrder.join());
});

test("no decoded upload stays in memory", async () => {
  await cleanJpeg(await createJpeg(100), "uploader");

  assert.equal(sharp.cache().items.current, 0);
});
