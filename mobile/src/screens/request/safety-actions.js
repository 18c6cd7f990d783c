import { Button } from "#src/components/button";
import { Row } from "#src/components/layout";
import { dial } from "#src/services/dialer";
import { shareLocation } from "#src/services/directions";

const FILL = { flexGrow: 1 };

export const SafetyActions = ({ request }) => (
  <Row wrap>
    <Button
      label="Call 911"
      icon="phone-call"
      variant="danger"
      size="compact"
      style={FILL}
      onPress={() => dial("911")}
    />
    <Button
      label="Share my location"
      icon="share-2"
      variant="secondary"
      size="compact"
      style={FILL}
      onPress={() => shareLocation(request)}
    />
  </Row>
);
