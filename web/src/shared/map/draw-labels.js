import { mapColors } from "@fourways/mobile/design/map";
import { colors, weights } from "@fourways/mobile/design/tokens";

const EDGE = 8;
const PIXELS_FOR_A_TOWN = 8000;
const CITY_POPULATION = 25_000;
const SHIELD_SPACING = 24;
const TEXT_STYLES = {
  city: { fontFamily: weights.semibold, fontSize: 13 },
  town: { fontFamily: weights.medium, fontSize: 12 },
  sign: { fontFamily: weights.bold, fontSize: 10 },
};

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Hands out room on the map, first come first served. A box is given by its center. */
function createLayout({ width, height }, covered) {
  const taken = [...covered];
  const isFree = (box) =>
    Math.abs(box.x - width / 2) < (width - box.width) / 2 - EDGE &&
    Math.abs(box.y - height / 2) < (height - box.height) / 2 - EDGE / 2 &&
    !taken.some((other) => overlap(box, other));

  return {
    coverAt: (box) => taken.find((other) => overlap(box, other)),
    claim(choices) {
      const box = choices.find(isFree);
      if (box) taken.push({ ...box, width: box.width + 20, height: box.height + 14 });
      return box;
    },
  };
}

function spotsAround({ x, y, width, height }, size) {
  const [across, down] = [(width + size.width) / 2 + 1, (height + size.height) / 2 + 1];
  const offsets = [{ y: y + down }, { x: x + across }, { x: x - across }, { y: y - down }];
  return offsets.map((offset) => ({ x, y, ...offset, ...size }));
}

function drawTown(pen, { claim, coverAt, toCssFont }, { x, y }, { name, population }) {
  // The largest town under a marker is named beside it. Any other that is covered is left out.
  const cover = coverAt({ x, y, width: 4, height: 4 });
  if (cover && (!cover.isMarker || cover.isNamed)) return false;
  if (cover) cover.isNamed = true;

  const isCity = population >= CITY_POPULATION;
  pen.font = toCssFont(isCity ? TEXT_STYLES.city : TEXT_STYLES.town);
  const size = { width: pen.measureText(name).width, height: 14 };
  const box = claim(spotsAround(cover ?? { x, y, width: 12, height: 6 }, size));
  if (!box) return false;

  Object.assign(pen, { strokeStyle: mapColors.land, lineWidth: 3 });
  pen.strokeText(name, box.x, box.y);
  pen.fillStyle = isCity ? colors.soft : mapColors.label;
  pen.fillText(name, box.x, box.y);
  pen.beginPath();
  if (!cover) pen.arc(x, y, isCity ? 2.5 : 1.8, 0, 2 * Math.PI);
  pen.fill();
  return true;
}

function drawSign(pen, { claim, toCssFont }, spots, text, color) {
  pen.font = toCssFont(TEXT_STYLES.sign);
  const size = { width: pen.measureText(text).width + 10, height: 16 };
  const box = claim(spots.map(({ x, y }) => ({ x, y, ...size })));
  if (!box) return;

  Object.assign(pen, { fillStyle: colors.sheet, strokeStyle: color, lineWidth: 1 });
  pen.beginPath();
  pen.roundRect(box.x - box.width / 2, box.y - box.height / 2, box.width, box.height, 5);
  pen.fill();
  pen.stroke();
  pen.fillStyle = colors.soft;
  pen.fillText(text, box.x, box.y + 0.5);
}

const spotsAlong = (points) =>
  points.slice(1).flatMap((to, index) => {
    const from = points[index];
    const steps = Math.min(Math.ceil(from.distanceTo(to) / SHIELD_SPACING), 200);
    const stride = to.subtract(from).divideBy(steps);
    return Array.from({ length: steps }, (_, step) => from.add(stride.multiplyBy(step)));
  });

export function drawLabels(pen, view, { towns, roads, exits }, covered) {
  const { width, height, project, zoom, toCssFont } = view;
  const layout = { ...createLayout(view, covered), toCssFont };
  Object.assign(pen, { textAlign: "center", textBaseline: "middle" });

  let room = (width * height) / PIXELS_FOR_A_TOWN;
  for (const town of towns) {
    if (room >= 1 && drawTown(pen, layout, project(town.point), town)) room--;
  }

  const isSigned = ({ kind, name }) =>
    zoom > 9 ? /^(I|US)-\d+$/.test(name) : kind === "interstate" && /^I-\d\d?$/.test(name);
  // Away from the pin in the middle, but not out at the edge.
  const awkwardness = ({ x, y }) => Math.abs(Math.hypot(x / width - 0.5, y / height - 0.5) - 0.32);
  for (const [name, pieces] of Map.groupBy(roads.filter(isSigned), (road) => road.name)) {
    const spots = pieces.flatMap(({ line }) => spotsAlong(line.map(project)));
    spots.sort((a, b) => awkwardness(a) - awkwardness(b));
    const color = pieces[0].kind === "interstate" ? mapColors.interstate : mapColors.highway;
    drawSign(pen, layout, spots, name, color);
  }

  for (const { number, point } of exits) {
    const { x, y } = project(point);
    const spots = [-16, 16, -36].map((offset) => ({ x, y: y + offset }));
    drawSign(pen, layout, spots, `Exit ${number}`, mapColors.highway);
  }
}
