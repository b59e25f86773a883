import { StyleSheet, type TextStyle } from "react-native";

/** A style for each of a set of tokens, which renders faster than one that is made on the spot. */
export function stylesFor<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}
