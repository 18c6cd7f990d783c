import { mapColors } from "@fourways/mobile/design/map";
import { tint } from "@fourways/mobile/design/tokens";

const ROAD_LOOKS = [
  { kind: "street", color: mapColors.street, width: 1 },
  { kind: "state", color: mapColors.street, width: 1.4 },
  { kind: "us", color: mapColors.highway, width: 1.9 },
  { kind: "interstate", color: tint("blue", 0.13), width: 9 },
  { kind: "interstate", color: mapColors.interstate, width: 3.2 },
];

const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

function pathOf(lines, project) {
  const path = new Path2D();
  for (const line of lines) {
    const [first, ...rest] = line.map(project);
    path.moveTo(first.x, first.y);
    for (const { x, y } of rest) path.lineTo(x, y);
  }
  return path;
}

function stroke(pen, path, strokeStyle, lineWidth, dashes = []) {
  Object.assign(pen, { strokeStyle, lineWidth, lineJoin: "round", lineCap: "round" });
  pen.setLineDash(dashes);
  pen.stroke(path);
  pen.setLineDash([]);
}

/** A faint grid that is fixed to the ground, so that open country still moves under a finger. */
function drawGrid(pen, { width, height, corner, zoom }) {
  const cell = 24 * 2 ** (zoom % 1);
  pen.fillStyle = tint("blue", 0.045);
  for (let x = -(corner.x % cell); x < width; x += cell) pen.fillRect(Math.round(x), 0, 1, height);
  for (let y = -(corner.y % cell); y < height; y += cell) pen.fillRect(0, Math.round(y), width, 1);
}

/** Towns glow as they do from the air at night, each about as wide as its people spread. */
function drawTownLights(pen, { width, height, project, zoom }, towns) {
  const pixelsInAMile = 2 ** zoom / 75;
  const lights = towns.map(({ point, population }) => ({
    ...project(point),
    reach: clamp((0.9 + Math.sqrt(population) / 55) * pixelsInAMile, 5, 300),
  }));
  // Lights add up, so each is dimmer where a metro area piles them on.
  const layers =
    lights.reduce((sum, { reach }) => sum + Math.PI * reach ** 2, 0) / (width * height);

  for (const { x, y, reach } of lights) {
    const glow = pen.createRadialGradient(x, y, 0, x, y, reach);
    glow.addColorStop(0, tint("blue", 0.2 / Math.sqrt(1 + 2 * layers)));
    glow.addColorStop(1, tint("blue", 0));
    pen.fillStyle = glow;
    pen.fillRect(x - reach, y - reach, 2 * reach, 2 * reach);
  }
}

export function drawLines(pen, view, { areas, borders, roads, towns }) {
  const { width, height, project, zoom } = view;
  pen.fillStyle = mapColors.water;
  pen.fillRect(0, 0, width, height);

  const land = pathOf(
    areas.flatMap((area) => area.rings),
    project,
  );
  pen.fillStyle = mapColors.land;
  pen.fill(land);
  for (const { rings, shade } of areas) {
    pen.fillStyle = tint("blue", shade * 0.008);
    pen.fill(pathOf(rings, project));
  }
  pen.save();
  pen.clip(land);
  if (zoom > 8.5) drawGrid(pen, view);
  drawTownLights(pen, view, towns);
  pen.restore();
  stroke(pen, land, mapColors.county, zoom > 8.5 ? 1 : 0.6, zoom > 8.5 ? [3, 4] : []);
  stroke(pen, pathOf(borders, project), mapColors.state, 1);

  const weight = clamp((zoom - 3) / 7, 0.3, 1.6);
  for (const { kind, color, width: lineWidth } of ROAD_LOOKS) {
    const lines = roads.filter((road) => road.kind === kind).map((road) => road.line);
    stroke(pen, pathOf(lines, project), color, lineWidth * weight);
  }
}
