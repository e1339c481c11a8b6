/** SVG path data in a 24 by 24 view box, for the nonzero fill rule. */
export const SYMBOL_SIZE = 24;

/** The safety alert symbol of ANSI Z535. */
export const ALERT_SYMBOL_PATH = 'M12 2L23.5 22H0.5ZM10.8 9V15.5H13.2V9ZM10.8 17.2V19.6H13.2V17.2Z';

export const CRITICAL_SYMBOL_PATH =
  'M12 1A11 11 0 0 1 12 23A11 11 0 0 1 12 1ZM10.6 6V13.5H13.4V6ZM10.6 15.5V18.3H13.4V15.5Z';

/** The space between a PPE pictogram's view box and the edge of its disc, in view box units. */
export const PICTOGRAM_PADDING = 6;
export const PICTOGRAM_DISC_SIZE = SYMBOL_SIZE + 2 * PICTOGRAM_PADDING;
