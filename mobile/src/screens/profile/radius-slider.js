import { RADIUS_MILES } from "@fourways/domain/limits";
import Slider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { announceMessage } from "#src/components/announce";
import { IconButton } from "#src/components/button";
import { Row } from "#src/components/layout";
import { Summary } from "#src/components/list-row";
import { Panel } from "#src/components/panel";
import { Text } from "#src/components/text";
import { colors, touch } from "#src/design/tokens";

const STEP = 5;
const { min, max } = RADIUS_MILES;

export function RadiusSlider({ miles, onChange }) {
  function adjustRadius(delta) {
    const nextMiles = Math.min(max, Math.max(min, miles + delta));
    onChange(nextMiles);
    announceMessage(`${nextMiles} miles`);
  }

  return (
    <Panel>
      <Summary title="Service radius" caption="In a straight line from your base">
        <Text variant="price" figures>
          {miles} mi
        </Text>
      </Summary>
      <Row>
        <IconButton
          icon="minus"
          label="Smaller radius"
          isRepeatable
          disabled={miles <= min}
          onPress={() => adjustRadius(-STEP)}
        />
        <Slider
          accessibilityLabel="Service radius"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={miles}
          minimumValue={min}
          maximumValue={max}
          step={STEP}
          value={miles}
          onValueChange={(value) => onChange(Math.round(value))}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label="Larger radius"
          isRepeatable
          disabled={miles >= max}
          onPress={() => adjustRadius(STEP)}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: touch.min } });
