import { useState } from "react";
import { StyleSheet } from "react-native";

import { Icon } from "#src/components/icon";
import { Summary } from "#src/components/list-row";
import { Tap } from "#src/components/tap";
import { countOf, dotted } from "#src/design/format";
import { touch } from "#src/design/tokens";
import { PhotoStrip } from "#src/screens/photos/photo-strip";
import { PhotoThumb } from "#src/screens/photos/photo-thumb";
import { InquiryList } from "#src/screens/request/inquiry-list";
import { FactList, listFacts, listReplies } from "#src/screens/request/request-facts";

/** What opening the row adds to the summary in its title. */
function describeRest(request, replies) {
  const { summary, own_words, photos } = request;
  const facts = listFacts(request).filter(({ value }) => !summary.includes(value));
  return dotted(
    replies.length > 0 && countOf(replies.length, "answered question"),
    photos.length > 1 && countOf(photos.length, "photo"),
    own_words && `“${own_words}”`,
    ...facts.map(({ label, value }) => `${label}: ${value}`),
  );
}

/** What the driver said, folded into one row that opens in place, and this provider's questions. */
export function LeadFacts({ request }) {
  const [isOpen, setOpen] = useState(false);
  const [photo] = request.photos;
  const title = request.summary || request.service_label;
  const replies = listReplies(request).filter((inquiry) => !inquiry.is_own);

  return (
    <>
      <Tap
        label={`Details: ${title}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <Summary
          picture={photo && <PhotoThumb photo={photo} size={touch.min} />}
          icon={request.service_icon}
          title={title}
          caption={!isOpen && describeRest(request, replies)}
          captionLines={1}
        >
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} tone="muted" />
        </Summary>
      </Tap>
      {isOpen && (
        <>
          <FactList request={request} replies={replies} />
          <PhotoStrip photos={request.photos} />
        </>
      )}
      <InquiryList request={request} inquiries={request.inquiries.filter((each) => each.is_own)} />
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: touch.min, justifyContent: "center" } });
