import {Platform} from 'react-native';

/** The system's type, which a phone uses unasked. A browser sets SVG text in a serif. */
export const svgFontFamily = Platform.select({web: 'system-ui, sans-serif'});
