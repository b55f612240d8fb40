/** One spelling for each trade, so that two can be compared. */
export const tradeKey = (trade: string): string => trade.trim().toLowerCase();
