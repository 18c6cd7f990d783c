import "./stage.css";

import { TEST_LOGINS } from "@fourways/dev/test-logins";
import { fonts } from "@fourways/mobile/design/fonts";
import { useFonts } from "expo-font";

import { handedToken } from "../handed-token.js";
import { Controls } from "./controls.js";
import { useSharedLink } from "./share-sheet.js";

const address = new URL(window.location);
if (handedToken) address.searchParams.set("token", handedToken);
const showsBoth = address.pathname === "/both";

/** A phone-sized window gets the bare app. A wide one gets it in a frame, beside the controls. */
export const isStagePage = window.top === window && (showsBoth || window.innerWidth >= 760);

const phones = showsBoth
  ? Object.keys(TEST_LOGINS).map((name) => ({ name, src: `/dev/login/${name}` }))
  : [{ name: "phone", src: address.href }];

export function Stage() {
  useFonts(fonts);
  const link = useSharedLink();
  const frames = link ? [...phones, { name: "dispatcher", src: link }] : phones;
  return (
    <main className="stage">
      {frames.map(({ name, src }) => (
        <div key={src} className="phone">
          <iframe name={name} title={name} src={src} />
        </div>
      ))}
      <Controls showsBoth={showsBoth} />
    </main>
  );
}
