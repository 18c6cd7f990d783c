import { G, Line, Path, Rect, Svg, Text as SvgText } from "react-native-svg";

import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Sheet } from "#src/components/sheet";
import { Text } from "#src/components/text";
import { colors, weights } from "#src/design/tokens";

// The distances are those of 49 CFR 392.22. Each triangle is [x in the drawing, feet].
const ROADS = [
  {
    title: "Divided or one-way road",
    caption: "10, 100 and 200 ft toward approaching traffic",
    truckAt: 212,
    triangles: [
      [24, 200],
      [108, 100],
      [192, 10],
    ],
  },
  {
    title: "Two-way road",
    caption: "10 and 100 ft toward approaching traffic, and 100 ft the other way",
    isTwoWay: true,
    truckAt: 124,
    triangles: [
      [24, 100],
      [104, 10],
      [276, 100],
    ],
  },
];

export const TrianglesSheet = (sheet) => (
  <Sheet {...sheet}>
    <Text tone="soft">
      Keep your four-ways on. Federal rules give you ten minutes to set out three triangles. Walk
      behind the guardrail if there is one.
    </Text>
    {ROADS.map((road) => (
      <Panel key={road.title}>
        <Summary title={road.title} caption={road.caption} />
        <RoadDiagram {...road} />
      </Panel>
    ))}
  </Sheet>
);

const arrow = (x, y, length) =>
  `M${x} ${y}h${length}m${-length / 4}-4l${length / 4} 4l${-length / 4} 4`;

const RoadDiagram = ({ isTwoWay, truckAt, triangles }) => (
  <Svg aria-hidden width="100%" height={92} viewBox="0 0 300 92">
    <Rect width={300} height={44} rx={4} fill={colors.track} fillOpacity={0.6} />
    <Line
      x2={300}
      y1={22}
      y2={22}
      stroke={isTwoWay ? colors.amber : colors.muted}
      strokeDasharray="10 8"
    />
    <Path
      d={arrow(14, 33, 24) + (isTwoWay ? arrow(286, 11, -24) : arrow(14, 11, 24))}
      fill="none"
      stroke={colors.soft}
      strokeWidth={1.5}
    />
    <Rect x={truckAt} y={51} width={54} height={18} rx={2} fill={colors.accent} />
    <Rect x={truckAt + 57} y={52} width={17} height={16} rx={5} fill={colors.accent} />
    {triangles.map(([x, feet]) => (
      <G key={x}>
        <Path
          d={`M${x} 52l9 16h-18Z`}
          fill="none"
          stroke={colors.amber}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <SvgText
          x={x}
          y={87}
          fill={colors.soft}
          fontFamily={weights.semibold}
          fontSize={13}
          textAnchor="middle"
        >
          {`${feet} ft`}
        </SvgText>
      </G>
    ))}
  </Svg>
);
