import { useEffect, useState } from "react";

const PAYMENT_LINK = /https?:\S+\/pay#\S+/;

/** The path of the payment link in `text`, on this origin, or undefined. */
export function findPaymentLink(text) {
  const [url] = text.match(PAYMENT_LINK) ?? [];
  return url?.replace(new URL(url).origin, "");
}

/** Shows the payment link in `text` beside the phones. */
export const openOnStage = (text) => window.top.postMessage({ sharedText: text }, window.origin);

/** In a framed phone, stands in for the share sheet that react-native-web would open. */
export function installShareSheet() {
  if (window.top !== window) navigator.share = async ({ text }) => openOnStage(text);
}

/** The latest payment link that `openOnStage` was given. */
export function useSharedLink() {
  const [link, setLink] = useState();
  useEffect(() => {
    function handleMessage({ origin, data }) {
      if (origin !== window.origin || !data?.sharedText) return;
      setLink((current) => findPaymentLink(data.sharedText) ?? current);
    }
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, []);
  return link;
}
