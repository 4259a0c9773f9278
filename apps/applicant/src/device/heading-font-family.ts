/** The face is bold already: with a `fontWeight`, Android would fall back to its system font. */
export const HEADING_FONT_FAMILY = 'SourceSerif4-Bold';
