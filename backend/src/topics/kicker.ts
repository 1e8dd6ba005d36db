/** Up to eight shouted words, before a sentence that is not shouted. */
const KICKER =
  /^((?:["„“(]?(?:\p{Lu}+|BiH)["“”)]?[,!?]? ){0,7}["„“(]?(?:\p{Lu}{3,}|BiH)["“”)]?)(?:[:!?]| [/|–-])? (["„“]?\p{Lu} ?\p{Lu}*\p{Ll}.*)$/u;

/** The two parts of "KONAČNO DOBRA VIJEST Otvoren tunel", or null for a title without a kicker. */
export function splitKicker(title: string): { kicker: string; headline: string } | null {
  const [, kicker, headline] = KICKER.exec(title) ?? [];
  return kicker && headline ? { kicker, headline } : null;
}
