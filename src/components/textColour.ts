import { StyleSheet, type TextStyle } from 'react-native';

const styles = new Map<string, TextStyle>();

/** A registered style, which on the web is a class: an inline one is compiled again on every render. */
export function textColour(color: string): TextStyle {
  if (!styles.has(color)) styles.set(color, StyleSheet.create({ text: { color } }).text);
  return styles.get(color)!;
}
