/** A text box's words, and what is selected in it. */
export interface Draft {
  text: string;
  start: number;
  end: number;
}

export type TextEdit = (draft: Draft) => Draft;

/** Puts marks round the selection, or round sample words that are left selected to be typed over. */
export const around =
  (before: string, after: string, sample: string): TextEdit =>
  ({ text, start, end }) => {
    // Markdown ignores a mark that has a space on its inner side.
    const words = text.slice(start, end).trim();
    const from = words ? text.indexOf(words, start) : start;
    const inner = words || sample;
    return {
      text: text.slice(0, from) + before + inner + after + text.slice(from + words.length),
      start: from + before.length,
      end: from + before.length + inner.length,
    };
  };

/** Starts each selected line with a mark. */
export const eachLine =
  (mark: string): TextEdit =>
  ({ text, start, end }) => {
    const from = text.slice(0, start).lastIndexOf('\n') + 1;
    const marked = text.slice(from, end).replace(/^/gm, mark);
    return {
      text: text.slice(0, from) + marked + text.slice(end),
      start: from + marked.length,
      end: from + marked.length,
    };
  };

export const withPicture =
  (address: string): TextEdit =>
  ({ text, end }) =>
    around('\n\n![', `](${address})\n\n`, 'Caption')({ text, start: end, end });
