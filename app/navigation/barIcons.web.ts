/** The web host draws the glyph of that name. */
export const barIcon = (name: string): string => name;
