/** WCAG's relative luminance of "#RRGGBB". */
function luminance(hex: string): number {
  const channel = (at: number): number => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The contrast that WCAG AA asks for. */
const LEAST = { text: 4.5, icon: 3 };

const WHITE = '#FFFFFF';
const BLACK = '#000000';

/** White where it reads on the "#RRGGBB" fill, else black. */
export function textColorOn(
  fill: string,
  use: keyof typeof LEAST = 'text'
): string {
  return contrast(fill, WHITE) >= LEAST[use] ? WHITE : BLACK;
}
