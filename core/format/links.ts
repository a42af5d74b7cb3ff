import type { Address } from '../schemas/address';
import type { Contact } from '../schemas/rows';

export const CONTACT_METHODS = ['call', 'text', 'email'] as const;
export type ContactMethod = (typeof CONTACT_METHODS)[number];
export type MapsPlatform = 'ios' | 'android';

// A number ends at a letter, at an extension mark, or where a second number starts.
const NUMBER_PATTERN = /\+?[\s(]*\d(?:[^\p{L},;#/]|\/(?!(?:\D{0,2}\d){10}))*/u;
const EXTENSION_PATTERN = /^[\s,;]*(?:(?:ext(?:ension|n)?|x|#)[\s.:=#]*(\d+)|(\d{1,6})#?\s*$)/i;

/** Extracts what to dial from a phone number as people type it. */
function parsePhone(
  text: string | null | undefined,
): { number: string; extension?: string } | undefined {
  const match = NUMBER_PATTERN.exec(text?.split(' / ')[0] ?? '');
  if (!match) return undefined;
  const [numberText] = match;
  // In "+44 (0)20 …" the trunk prefix is not dialled.
  const number = (numberText.startsWith('+') ? numberText.replace('(0)', '') : numberText).replace(
    /[^\d+]/g,
    '',
  );
  const extensionMatch = EXTENSION_PATTERN.exec(match.input.slice(match.index + numberText.length));
  return { number, extension: extensionMatch?.[1] ?? extensionMatch?.[2] };
}

/** A comma makes the dialler pause before the extension. */
export function buildCallUrl(phoneText: string | null | undefined): string | undefined {
  const phone = parsePhone(phoneText);
  return phone && `tel:${[phone.number, phone.extension].filter(Boolean).join(',')}`;
}

/** Prefers the mobile number. Undefined if `contact` has nothing usable for `method`. */
export function buildContactUrl(
  { mobile, phone, email }: Pick<Contact, 'mobile' | 'phone' | 'email'>,
  method: ContactMethod,
): string | undefined {
  switch (method) {
    case 'call':
      return buildCallUrl(mobile) ?? buildCallUrl(phone);
    case 'text': {
      const parsedPhone = parsePhone(mobile) ?? parsePhone(phone);
      return parsedPhone && `sms:${parsedPhone.number}`;
    }
    case 'email':
      return email ? `mailto:${encodeURIComponent(email).replace('%40', '@')}` : undefined;
  }
}

export function formatAddress(address: Address | null | undefined): string {
  if (!address) return '';
  const { line1, city, region, postcode } = address;
  return [line1, city, `${region} ${postcode}`.trim()].filter(Boolean).join(', ');
}

function formatDestination(address: Address): string {
  if (address.lat != null && address.lon != null) return `${address.lat},${address.lon}`;
  const text = formatAddress(address);
  return text && encodeURIComponent([text, address.country].filter(Boolean).join(', '));
}

/** Routes to the coordinates, or else to the address text. Undefined without either. */
export function buildDirectionsUrl(
  address: Address | null | undefined,
  platform: MapsPlatform,
): string | undefined {
  const destination = address && formatDestination(address);
  if (!destination) return undefined;
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `google.navigation:q=${destination}`;
}
