/** Stands for a null in a string of packed ids. */
export const NULL_ID_MARKER = '-';
export const PACKED_ID_LENGTH = 32;

/** A packed id is a UUID without its hyphens. */
export function packId(id: string): string {
  return id.replaceAll('-', '');
}

export function unpackId(packedId: string): string {
  return [
    packedId.slice(0, 8),
    packedId.slice(8, 12),
    packedId.slice(12, 16),
    packedId.slice(16, 20),
    packedId.slice(20),
  ].join('-');
}

/** Consecutive equal ids share one string. */
export function splitPackedIds(text: string): (string | undefined)[] {
  const packedIds: (string | undefined)[] = [];
  let packedId: string | undefined;
  for (let offset = 0; offset < text.length; offset += (packedId ?? NULL_ID_MARKER).length) {
    if (text[offset] === NULL_ID_MARKER) packedId = undefined;
    else if (!packedId || !text.startsWith(packedId, offset))
      packedId = text.slice(offset, offset + PACKED_ID_LENGTH);
    packedIds.push(packedId);
  }
  return packedIds;
}
