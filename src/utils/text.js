const BYTES_PER_KB = 1024;

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KB);
  return kilobytes < BYTES_PER_KB
    ? `${kilobytes} KB`
    : `${(kilobytes / BYTES_PER_KB).toFixed(1)} MB`;
}

export function getInitials(name) {
  const words = name.split(/[\s&+.-]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => [...word][0].toUpperCase())
    .join('');
}

/** Lowercases `text` and removes its accents. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether `text` contains every word of `query`. */
export function matchesQuery(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}
