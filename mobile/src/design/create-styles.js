import { StyleSheet } from "react-native";

/** A style for each key of `tokens`, which sets `property` to that token. */
export const createTokenStyles = (property, tokens) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tokens).map(([key, value]) => [key, { [property]: value }])),
  );

/** A style for each of `keywords`, which sets `property` to that keyword. */
export const createKeywordStyles = (property, keywords) =>
  createTokenStyles(property, Object.fromEntries(keywords.map((keyword) => [keyword, keyword])));
