import { ChoiceControl, ChoicesControl, YesNoControl } from "./choice-controls.js";
import { PlaceControl } from "./place-control.js";
import {
  FaultCodesControl,
  NumberControl,
  TextControl,
  TireSizeControl,
} from "./typed-controls.js";
import { WheelsControl } from "./wheels-control.js";

const CONTROLS = {
  choice: ChoiceControl,
  choices: ChoicesControl,
  yes_no: YesNoControl,
  number: NumberControl,
  text: TextControl,
  place: PlaceControl,
  wheels: WheelsControl,
  tire_size: TireSizeControl,
  fault_codes: FaultCodesControl,
};

export function Question(props) {
  const Control = CONTROLS[props.state.question.kind];
  return <Control {...props} />;
}
