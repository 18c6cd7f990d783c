const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const ANGLE = String.raw`(-?${NUMBER})(?: ?°(?: ?(${NUMBER}) ?['′’](?: ?(${NUMBER}) ?(?:["″”]|''))?)?)?`;
const PAIR = new RegExp(
  String.raw`^[([]?(?:lat\w*[:= ]*)?(?:N ?)?${ANGLE}(?: ?N)?[,;/ ]+(?:l[on]\w*[:= ]*)?(W ?)?${ANGLE}( ?W)?[)\]]?$`,
  "i",
);
const IN_A_LINK = /(?:geo:|@|=)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;

function degreesOf([whole, minutes = 0, seconds = 0]) {
  const size = Math.abs(whole) + minutes / 60 + seconds / 3600;
  return whole.startsWith("-") ? -size : size;
}

/** The point that pasted text names: decimal degrees, degrees and minutes, or a link to a map. */
export function readCoordinates(text) {
  const pair = text.match(IN_A_LINK)?.slice(1).join() ?? text.replace(/[−–]/g, "-");
  const parts = pair.match(PAIR);
  if (!parts || !/[.°]/.test(pair)) return null;

  const isWest = parts[4] || parts[8];
  const first = degreesOf(parts.slice(1, 4));
  const second = degreesOf(parts.slice(5, 8));
  // In the US only a longitude is negative, which gives away a pair in the other order.
  const [lat, lng] = first < 0 && second > 0 ? [second, first] : [first, second];
  if (Math.abs(lat) > 90 || Math.abs(lng) > 180) return null;
  return { lat, lng: isWest ? -Math.abs(lng) : lng };
}
