/** Text or bytes, by a name that a failure can show. */
export type Contents = Record<string, string | Uint8Array>;

/** Long enough never to occur by chance, and short enough to fit in one database page. */
const SLICE = 48;

/** An image is known by slices, since a store may split it and a thumbnail holds only part. */
function slices(image: Uint8Array): Buffer[] {
  const bytes = Buffer.from(image);
  return [0.25, 0.5, 0.75].map(share => {
    const start = Math.floor(bytes.length * share);
    return bytes.subarray(start, start + SLICE);
  });
}

function spellings(text: string): Buffer[] {
  const escaped = text.replace(
    /[^ -~]/g,
    letter => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const inForm = new URLSearchParams({'': text}).toString().slice(1);
  return [
    ...[text, escaped, encodeURIComponent(text), inForm].map(spelling =>
      Buffer.from(spelling),
    ),
    Buffer.from(text, 'latin1'),
    Buffer.from(text, 'utf16le'),
  ];
}

/** Base64 spells the same bytes in three ways, by where they start. */
function encodings(bytes: Buffer): (Buffer | string)[] {
  const inBase64 = [0, 1, 2].flatMap(skip => {
    const whole = bytes.subarray(
      skip,
      bytes.length - ((bytes.length - skip) % 3),
    );
    return [whole.toString('base64'), whole.toString('base64url')];
  });
  return [bytes, bytes.toString('hex'), bytes.join(','), ...inBase64];
}

/** For each secret that can be read without a key, the places that hold it. */
export function findLeaks(
  secrets: Contents,
  places: Contents,
): Record<string, string[]> {
  const searched = Object.entries(places).map(([place, content]) => ({
    place,
    bytes: Buffer.from(content),
  }));
  const found = Object.entries(secrets).map(([name, secret]) => {
    const needles = (
      typeof secret === 'string' ? spellings(secret) : slices(secret)
    ).flatMap(encodings);
    const holders = searched.filter(({bytes}) =>
      needles.some(needle => bytes.includes(needle)),
    );
    return [name, holders.map(({place}) => place)] as const;
  });
  return Object.fromEntries(found.filter(([, holders]) => holders.length > 0));
}
