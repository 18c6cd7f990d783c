import { space } from "#src/design/tokens";

import { Icon, IconBadge } from "./icon.js";
import { Column, Row } from "./layout.js";
import { Panel } from "./panel.js";
import { Text } from "./text.js";

/** An icon (or any `picture`), a title over a caption, and whatever trails them. */
export function Summary({
  icon,
  iconTone,
  picture,
  title,
  caption,
  lines,
  captionLines = lines,
  children,
}) {
  return (
    <Row>
      {picture || (icon && <IconBadge name={icon} tone={iconTone} />)}
      <Column gap="none" grow>
        <Text variant="heading" numberOfLines={lines}>
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" numberOfLines={captionLines}>
            {caption}
          </Text>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

/** A Summary on a card of its own. One that can be pressed trails a chevron by default. */
export function ListRow({ icon, iconTone, picture, title, caption, lines, children, ...panel }) {
  const label = panel.onPress && [title, caption].filter(Boolean).join(", ");
  return (
    <Panel label={label} style={{ padding: space.sm }} {...panel}>
      <Summary {...{ icon, iconTone, picture, title, caption, lines }}>
        {children ?? (panel.onPress && <Icon name="chevron-right" tone="muted" />)}
      </Summary>
    </Panel>
  );
}
