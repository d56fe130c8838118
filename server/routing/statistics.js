export const sumOf = (items, valueOf = (item) => item) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);
