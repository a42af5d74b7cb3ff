import { round } from 'es-toolkit';

export const AREA_UNITS = ['squareFeet', 'acres', 'squareMeters'] as const;
export type AreaUnit = (typeof AREA_UNITS)[number];

const SQUARE_METERS_PER_UNIT: Record<AreaUnit, number> = {
  squareFeet: 0.09290304,
  acres: 4046.8564224,
  squareMeters: 1,
};

/** Accepts "12,500", "12 500", "0.25" and "0,25". Returns NaN for anything else. */
function parseDecimal(text: string): number {
  const trimmedText = text.trim();
  const hasThousandsSeparators = /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d*)?$/.test(trimmedText);
  const plainText = hasThousandsSeparators
    ? trimmedText.replace(/[,\s]/g, '')
    : trimmedText.replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(plainText) ? Number(plainText) : NaN;
}

/** Returns square meters, `null` for blank text, or NaN if `text` is not a number. */
export function parseArea(text: string, unit: AreaUnit): number | null {
  return text.trim() === '' ? null : parseDecimal(text) * SQUARE_METERS_PER_UNIT[unit];
}

/** Uses the unit in which the area is a round number, which is normally the one it was typed in. */
export function formatArea(areaSqm: number): { text: string; unit: AreaUnit } {
  const convertArea = (unit: AreaUnit) => areaSqm / SQUARE_METERS_PER_UNIT[unit];
  const isRoundNumber = (unit: AreaUnit) =>
    round(convertArea(unit), 3) === round(convertArea(unit), 7);
  const unit =
    (['acres', 'squareFeet', 'squareMeters'] as const).find(isRoundNumber) ?? 'squareFeet';
  return { text: convertArea(unit).toLocaleString('en-US', { maximumFractionDigits: 3 }), unit };
}
