import { describePlace } from "@fourways/domain/address";
import { isRoadKey } from "@fourways/domain/service-types/common-questions";

import { Fact } from "#src/components/facts";
import { Divider } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { PhotoStrip } from "#src/screens/photos/photo-strip";

import { InquiryList } from "./inquiry-list.js";

// `describePlace` already includes the road answers.
export const listFacts = ({ facts }) => facts.filter(({ key }) => !isRoadKey(key));

/** The inquiries whose answers are not among the facts or the photos. */
export const listReplies = ({ inquiries }) =>
  inquiries.filter(({ kind, status }) => kind === "text" && status === "answered");

export const FactList = ({ request, replies = listReplies(request) }) => (
  <>
    {listFacts(request).map(({ key, label, value }) => (
      <Fact key={key} label={label} value={value} />
    ))}
    {request.own_words !== "" && (
      <Text variant="label" weight="medium" tone="soft">
        “{request.own_words}”
      </Text>
    )}
    <InquiryList request={request} inquiries={replies} />
  </>
);

/** What the trucker said: their answers, description and photos. */
export function RequestFacts({ request, withPlace }) {
  const { headline, detail } = describePlace(request);
  const photos = request.photos.filter(({ kind }) => kind === "request");
  const hasLeadingPhoto = withPlace && photos.length === 1;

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
      <FactList request={request} />
      {photos.length > 0 && !hasLeadingPhoto && <PhotoStrip photos={photos} />}
    </Panel>
  );
}
