import { AXLES, WHEELS } from "@fourways/domain/service-types/kinds/wheels";
import { Circle, G, Path, Rect, Svg, Text } from "react-native-svg";

import { colors, tint, type } from "#src/design/tokens";

// Seen from above, nose to the left, which puts the rig's right side on top. y is 0 at the frame.
export const RIG = { width: 320, height: 122 };

// One axle stands in each fifth of the width, under its own tap targets.
const AXLE_X = {
  steer: 32,
  drive_front: 108,
  drive_rear: 148,
  trailer_front: 236,
  trailer_rear: 276,
};
const FROM_FRAME = { single: 30, inner: 30, outer: 46 };
const TIRE = { x: -17, y: -6.5, width: 34, height: 13, rx: 4.5 };
const TREAD = [-10, -5, 0, 5, 10].map((x) => `M${x + 1} -3.5l-2 3.5l2 3.5`).join("");

const body = { fill: colors.sheet, stroke: colors.leadingBorder };

function Tire({ wheel, isPicked }) {
  const y = FROM_FRAME[wheel.dual ?? "single"] * (wheel.side === "right" ? -1 : 1);
  return (
    <G transform={`translate(${AXLE_X[wheel.axle.id]} ${y})`}>
      {isPicked && <Rect {...TIRE} stroke={tint("amber", 0.22)} strokeWidth={7} />}
      <Rect
        {...TIRE}
        fill={isPicked ? colors.amber : colors.track}
        stroke={isPicked ? colors.amber : tint("blue", 0.7)}
      />
      <Path
        d={TREAD}
        fill="none"
        stroke={isPicked ? tint("ink", 0.45) : tint("soft", 0.22)}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
    </G>
  );
}

const Label = (props) => (
  <Text
    fill={colors.muted}
    fontFamily={type.caption.fontFamily}
    fontSize={type.caption.fontSize}
    textAnchor="middle"
    {...props}
  />
);

const Tractor = () => (
  <G>
    <Rect x={78} y={-7} width={20} height={14} fill={colors.track} />
    <Path
      d="M55 -19l-1 -8M55 19l-1 8"
      stroke={colors.muted}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
    <Path {...body} d="M3 -8q0 -8 8 -9l33 -3h33q5 0 5 5v30q0 5 -5 5h-33l-33 -3q-8 -1 -8 -9z" />
    <Path d="M10 -6l24 -3M10 6l24 3" stroke={colors.border} strokeLinecap="round" />
    <Path d="M42 -16q-7 16 0 32l8 -2q-4 -14 0 -28z" fill={tint("accent", 0.45)} />
    <Rect x={55} y={-13} width={21} height={26} rx={4} fill={colors.control} />
    <Circle cx={9} cy={-12} r={1.8} fill={colors.amber} />
    <Circle cx={9} cy={12} r={1.8} fill={colors.amber} />
  </G>
);

const Trailer = () => (
  <G>
    <Rect {...body} x={90} y={-20} width={227} height={40} rx={4} />
    <Rect x={94} y={-16} width={219} height={32} rx={2} fill={colors.control} />
    <Path d="M317 -16v7M317 9v7" stroke={colors.danger} strokeWidth={2} strokeLinecap="round" />
    <Label x={192} y={4.5}>
      Trailer
    </Label>
  </G>
);

export const RigDrawing = ({ picked }) => (
  <Svg width="100%" height="100%" viewBox={`0 ${-RIG.height / 2} ${RIG.width} ${RIG.height}`}>
    {AXLES.map(({ id, group }) => {
      const reach = group === "steer" ? FROM_FRAME.single : FROM_FRAME.outer;
      return (
        <Rect
          key={id}
          x={AXLE_X[id] - 2.5}
          y={-reach}
          width={5}
          height={2 * reach}
          fill={colors.track}
        />
      );
    })}
    <Tractor />
    <Trailer />
    {WHEELS.map((wheel) => (
      <Tire key={wheel.id} wheel={wheel} isPicked={picked.includes(wheel.id)} />
    ))}
    <Label x={192} y={-34}>
      Right
    </Label>
    <Label x={192} y={43}>
      Left
    </Label>
  </Svg>
);
