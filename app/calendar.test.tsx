import { act } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { newShop, open, see } from "@/testing/phone";

test("a second swipe counts though the first is not drawn yet", async () => {
  await open(await newShop());
  await see("Today, Mon 1 Jul");
  const { onEnd } = getByGestureTestId("swipe").handlers;
  for (let count = 0; count < 2; count++) await act(async () => onEnd({ translationX: -200, velocityX: 0 }, true));
  await see("Wed 3 Jul");
});
