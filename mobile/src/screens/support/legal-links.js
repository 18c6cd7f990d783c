import { getLegalLinks } from "@fourways/domain/legal-links";
import { openURL } from "expo-linking";

import { Button } from "#src/components/button";
import { Column, Row } from "#src/components/layout";
import { Text } from "#src/components/text";
import { space } from "#src/design/tokens";
import { useServerConfig } from "#src/hooks/use-account";

/** Links to whichever legal pages the operator has set, under an optional `caption`. */
export function LegalLinks({ caption }) {
  const links = getLegalLinks(useServerConfig());
  if (links.length === 0) return null;

  return (
    <Column gap="none">
      {caption && (
        <Text variant="caption" align="center">
          {caption}
        </Text>
      )}
      <Row gap="none" justify="center" wrap style={{ columnGap: space.xl }}>
        {links.map(({ label, url }) => (
          <Button
            key={label}
            role="link"
            variant="link"
            label={label}
            // A managed phone can have no browser.
            onPress={() => openURL(url).catch(() => {})}
          />
        ))}
      </Row>
    </Column>
  );
}
