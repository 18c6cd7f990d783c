import { Column } from "#src/components/layout";
import { Text } from "#src/components/text";

const UNANSWERED = {
  waiting: { text: "Waiting for the driver", tone: "amber" },
  skipped: { text: "The driver couldn't say", tone: "muted" },
};
const WITHHELD = { text: "Answered, for verified shops only", tone: "muted" };

function describeAnswer({ kind, status, answer, question_key }, { facts }) {
  if (status !== "answered") return UNANSWERED[status];
  if (kind === "text") return answer === null ? WITHHELD : { text: `“${answer}”` };
  if (kind === "photo") return { text: "Photo added" };
  return { text: facts.find(({ key }) => key === question_key).value };
}

/** Some `inquiries` of `request`, each above its answer. */
export const InquiryList = ({ request, inquiries }) =>
  inquiries.map((inquiry) => {
    const { text, tone } = describeAnswer(inquiry, request);
    return (
      <Column key={inquiry.id} gap="none">
        <Text variant="caption">
          {inquiry.is_own ? `You asked: ${inquiry.text}` : inquiry.text}
        </Text>
        <Text variant="label" tone={tone}>
          {text}
        </Text>
      </Column>
    );
  });
