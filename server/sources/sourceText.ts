const FOOTNOTE_MARK = /\[\d{1,2}\]/g;
/** Text with a link is spam or an editor's note. */
const LINK_OR_NO_LETTER = /https?:\/\/|^\P{L}*$/u;

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function cleanPlot(text: string): string | null {
  return LINK_OR_NO_LETTER.test(text)
    ? null
    : collapseWhitespace(text.replace(FOOTNOTE_MARK, ''));
}

export function parseYear(isoDate: string | null): number | null {
  return Number(isoDate?.slice(0, 4)) || null;
}
