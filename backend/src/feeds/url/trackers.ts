/** Short prefixes such as `at_` count only with a known rest: `at_id` may well name the article. */
const TRACKERS = [
  /^(?:utm|mtm|hsa|wt)(?:[_.-]|%5f)\w+(?:=|$)/i,
  /^(?:at|ns|pk)_(?:campaign|source|medium|content|keyword|kwd|mchannel|link\w+|custom\d|fee)(?:=|$)/i,
  /^(?:(?:fb|g|d|y|tt|tw)clid|msclkid|[gw]braid|gclsrc|gad_\w+|srsltid|_ga|_gl)(?:=|$)/i,
  /^(?:igsh(?:id)?|mibextid|fb_(?:action_\w+|source|ref)|ref_src|__twitter_impression)(?:=|$)/i,
  /^(?:mc_[ce]id|mkt_tok|_hs\w+|xtor|maca|ocid|cmpid)(?:=|$)/i,
  /^(?:ref|source|src|from|via)=(?:rss|feed|atom|facebook|fb|twitter|newsletter)(?![a-z\d])/i,
  /^rss(?:=1|=true)?$/i,
];

/** Whether a query's `name=value` pair only tells the portal where a reader came from. */
export const isTracker = (pair: string): boolean => TRACKERS.some((tracker) => tracker.test(pair));
