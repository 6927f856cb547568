import {cleanPlot} from '../sourceText';

/** Shorter abstracts are notes such as "Season 1" or "i like this one!". */
const MIN_PLOT_LENGTH = 50;
/** The English table also has German abstracts. */
const ENGLISH_WORD = /\b(?:the|a|of|and|to|his|her|is|has|by|with|from|for)\b/i;

/** Returns null unless the abstract is usable as an English plot. */
export function parseAbstract(abstract: string): string | null {
  const plot = cleanPlot(abstract) ?? '';
  return plot.length >= MIN_PLOT_LENGTH && ENGLISH_WORD.test(plot)
    ? plot
    : null;
}
