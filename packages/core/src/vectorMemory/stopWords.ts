/** English function words, with the fragments that contractions leave after splitting. */
export const STOP_WORDS = new Set(
  `a about after again all also am an and any are aren as at be because been before being both but
  by can could couldn d did didn do does doesn doing don down each for from had hadn has hasn have
  haven having he her here hers herself him himself his how i if in into is isn it its itself just
  ll m me more most my myself no nor not now of off on once only or other our ours out over own re s
  same she should shouldn so some such t than that the their theirs them then there these they this
  those through to too until up us ve very was wasn we were weren what when where which while who
  whom whose why will with would wouldn you your yours yourself`.split(/\s+/)
);
