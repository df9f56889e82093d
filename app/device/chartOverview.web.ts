import path from '../assets/world-z6.pmtiles?url';

export const overviewUrl = new URL(path, location.href).href;

/** A browser has nothing to unpack. */
export const unpackOverview = async () => {};
