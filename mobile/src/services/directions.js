import { describePlace } from "@fourways/domain/address";
import { formatCoordinates } from "@fourways/domain/geo";
import { openURL } from "expo-linking";
import { Platform, Share } from "react-native";

const pair = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

/** Opens the phone's maps app on the coordinates, since it would misread our words for a shoulder. */
export function openDirections(point) {
  const inBrowser = `https://www.google.com/maps/dir/?api=1&destination=${pair(point)}`;
  const inApp = Platform.select({
    ios: `maps://?daddr=${pair(point)}&dirflg=d`,
    android: `geo:${pair(point)}?q=${pair(point)}`,
  });
  // A phone can have its maps app removed.
  return openURL(inApp).catch(() => openURL(inBrowser));
}

/** Offers `{ lat, lng, address, answers }` to the share sheet, in words and as a link. */
export async function shareLocation(place) {
  const { headline, detail } = describePlace(place);
  const lines = [`My truck is here: ${headline}`, detail];
  if (place.lat !== undefined) {
    lines.push(
      formatCoordinates(place),
      `https://www.google.com/maps/search/?api=1&query=${pair(place)}`,
    );
  }
  // Some share sheets reject when they are dismissed, which is no failure.
  await Share.share({ message: lines.filter(Boolean).join("\n") }).catch(() => {});
}
