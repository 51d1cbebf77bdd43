import { memo, type ComponentType } from "react";

import { Box } from "./elements";
import { Touchable } from "./touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export interface FaceProps extends Omit<Option<unknown>, "value"> {
  isChosen: boolean;
}

interface Look {
  group: string;
  option: string;
  Face: ComponentType<FaceProps>;
}

/** A component for one choice of several, in the given look. */
export function radiosThatLook({ group, option, Face }: Look) {
  const StillFace = memo(Face);
  return function Radios<Value>({ label, options, value: chosen, onChange }: ChoiceProps<Value>) {
    return (
      <Box role="radiogroup" aria-label={label} className={group}>
        {options.map(({ value, ...face }) => (
          <Touchable
            key={String(value)}
            role="radio"
            aria-checked={value === chosen}
            className={option}
            onPress={() => onChange(value)}
          >
            <StillFace {...face} isChosen={value === chosen} />
          </Touchable>
        ))}
      </Box>
    );
  };
}
