/** A phone's screen reader follows the rows by position, so FlashList's own cell will do. */
export const OrderedCell = undefined;
