import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";

/** The padding that lets the end of a list scroll out from under the button. */
export const CLEAR_OF_ADD_BUTTON = 84;

/** The + that floats under the thumb. */
export function AddButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable
      aria-label="New appointment"
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-brand shadow-lg"
      onPress={onPress}
    >
      <Icon name="add" size={28} tone="onBrand" />
    </Touchable>
  );
}
