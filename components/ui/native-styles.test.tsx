/** NativeWind compiles and resolves classes on a phone in its own way, which no browser test sees. */
import { readFileSync } from "node:fs";
import { act, renderAsync, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from "react-native";

import { Icon, ICON_FONT } from "./icon";
import { Text } from "./text";

const styleOf = (testID) => StyleSheet.flatten(screen.getByTestId(testID).props.style);

afterEach(() => act(async () => colorScheme.set("light")));

test("colours follow the scheme, with their opacity, also inside a modal", async () => {
  await renderAsync(
    <Modal>
      <View testID="box" className="border-line bg-brand/20" />
    </Modal>,
  );
  expect(styleOf("box")).toEqual({
    borderColor: "rgba(229, 237, 232, 1)",
    backgroundColor: expect.stringMatching(/^rgba\(74, 124, 89, 0\.2/),
  });

  await act(async () => colorScheme.set("dark"));
  expect(styleOf("box")).toEqual({
    borderColor: "rgba(36, 53, 71, 1)",
    backgroundColor: expect.stringMatching(/^rgba\(106, 175, 128, 0\.2/),
  });
});

test("text has its font, size, line height and colour", async () => {
  await renderAsync(<Text testID="text" variant="overline" figures />);
  expect(styleOf("text")).toEqual({
    fontFamily: "Inter_600SemiBold",
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: expect.closeTo(0.8),
    textTransform: "uppercase",
    fontVariant: "tabular-nums",
    color: "rgba(17, 24, 39, 1)",
  });
});

test.each([
  ["min-h-11 px-gutter", { minHeight: 44, paddingLeft: 18, paddingRight: 18 }],
  ["max-h-[85%] min-w-[9.5rem] rounded-[14px]", { maxHeight: "85%", minWidth: 152, borderRadius: 14 }],
  ["hidden min-[360px]:flex", { display: "flex" }],
  ["shadow-lg", Platform.select({ ios: { shadowRadius: 10, shadowOpacity: 1 }, android: { elevation: 8 } })],
])("%s resolves", async (className, style) => {
  await renderAsync(<View testID="box" className={className} />);
  expect(styleOf("box")).toMatchObject(style);
});

test("the view that avoids the keyboard, which every screen stands in, takes its classes", async () => {
  await renderAsync(<KeyboardAvoidingView testID="box" behavior="padding" className="flex-1 items-center" />);
  expect(styleOf("box")).toMatchObject({ flexGrow: 1, alignItems: "center", paddingBottom: 0 });
});

test("a narrow block's text is turned, and an icon has its font", async () => {
  await renderAsync(
    <View>
      <Text testID="text" className="[transform:rotate(90deg)]" />
      <Icon name="check" tone="brand" />
    </View>,
  );
  expect(styleOf("text").transform).toContainEqual({ rotate: "90deg" });
  const icon = screen.getByText("\ue5ca", { includeHiddenElements: true });
  expect(StyleSheet.flatten(icon.props.style)).toMatchObject({ fontFamily: Object.keys(ICON_FONT)[0], fontSize: 20 });
});

test("no class but these remounts its view, and loses its state, when it is added after the first render", () => {
  const { rules } = JSON.parse(readFileSync(process.env.TEST_STYLES, "utf8"))[Platform.OS];
  const remounting = Object.keys(rules).filter((name) =>
    ["variables", "animation", "container"].some((kind) => rules[name][kind]),
  );
  // The shadows are never toggled.
  expect(remounting.sort()).toEqual(["shadow-lg", "shadow-md"]);
});
