import { describePlace } from "@fourways/domain/address";
import { isRoadKey } from "@fourways/domain/service-types/common-questions";

import { Fact } from "#src/components/facts";
import { Divider } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { PhotoStrip } from "#src/screens/photos/photo-strip";

/** What the trucker said: their answers, description and photos. */
export function RequestFacts({ request, withPlace }) {
  const { headline, detail } = describePlace(request);
  const photos = request.photos.filter(({ kind }) => kind === "request");
  const hasLeadingPhoto = withPlace && photos.length === 1;
  // `describePlace` already includes the road answers.
  const facts = request.facts.filter(({ key }) => !isRoadKey(key));

  return (
    <Panel>
      {withPlace && (
        <>
          <Summary
            picture={hasLeadingPhoto && <PhotoStrip photos={photos} size={54} />}
            icon="map-pin"
            title={headline}
            caption={detail}
          />
          <Divider />
        </>
      )}
      {facts.map(({ key, label, value }) => (
        <Fact key={key} label={label} value={value} />
      ))}
      <Text variant="label" weight="medium" tone="soft">
        “{request.description}”
      </Text>
      {photos.length > 0 && !hasLeadingPhoto && <PhotoStrip photos={photos} />}
    </Panel>
  );
}
