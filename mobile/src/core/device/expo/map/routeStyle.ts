export const ROUTE_WIDTH_DP = 6;
export const ROUTE_CASING_WIDTH_DP = 10;
/** With round caps this draws dots. */
export const APPROXIMATE_ROUTE_DASHES = [1, 12];
export const LEG_WIDTH_DP = 5;
export const LEG_DASHES = [1, 9];
