export function indexById(items) {
  return Object.fromEntries(items.map(item => [item.id, item]));
}

/** Returns a Map from each key to the items that have it. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

/** Returns a copy of `items` in ascending order of the first key function that tells two apart. */
export function sortBy(items, ...keyFunctions) {
  return items
    .map(item => ({item, keys: keyFunctions.map(getKey => getKey(item))}))
    .sort((left, right) => {
      const index = left.keys.findIndex((key, keyIndex) => key !== right.keys[keyIndex]);
      if (index === -1) {
        return 0;
      }
      return left.keys[index] < right.keys[index] ? -1 : 1;
    })
    .map(({item}) => item);
}

/** Replaces the items that have the id of one of `newItems` and appends the other `newItems`. */
export function upsertById(items, newItems) {
  return [...new Map([...items, ...newItems].map(item => [item.id, item])).values()];
}

export function removeById(items, id) {
  return items.filter(item => item.id !== id);
}

export function toggleValue(values, value) {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

export function isDeepEqual(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** Returns the fields of `current` that differ from those of `initial`. */
export function pickChangedFields(initial, current) {
  return Object.fromEntries(
    Object.entries(current).filter(([name, value]) => !isDeepEqual(value, initial[name])),
  );
}
