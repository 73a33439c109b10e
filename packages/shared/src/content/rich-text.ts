import { Lexer, type MarkedToken, type Token } from 'marked';
import { mediaAddress, webAddress } from '../core/fields';

/** A run of words in one style. */
export interface TextSpan {
  text: string;
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  href?: string;
}

export type TextBlock =
  | { kind: 'paragraph'; spans: TextSpan[] }
  | { kind: 'heading'; major: boolean; spans: TextSpan[] }
  | { kind: 'quote'; blocks: TextBlock[] }
  | { kind: 'list'; items: { marker: string; blocks: TextBlock[] }[] }
  | { kind: 'picture'; address: string; caption: string }
  | { kind: 'rule' };

type Style = Omit<TextSpan, 'text'>;
type Piece = TextSpan | Extract<TextBlock, { kind: 'picture' }>;

const DEEPEST = 6;
const MOST_MARKS = 80;

// Matching marks up takes time that grows with the cube of their number, so a paragraph of little else stays as typed.
class BoundedLexer extends Lexer {
  override inlineTokens(source: string, tokens: Token[] = []): Token[] {
    if ((source.match(/[*_~`[<]/g)?.length ?? 0) <= MOST_MARKS) return super.inlineTokens(source, tokens);
    tokens.push({ type: 'text', raw: source, text: source });
    return tokens;
  }
}

export const isSafeLink = (href: string): boolean =>
  webAddress.safeParse(href).success || /^(mailto:[^\s@]+@[^\s@]+|tel:\+?[\d-]+)$/i.test(href);

function piecesOf(tokens: Token[], style: Style = {}): Piece[] {
  return (tokens as MarkedToken[]).flatMap((token): Piece[] => {
    switch (token.type) {
      case 'strong':
        return piecesOf(token.tokens, { ...style, bold: true });
      case 'em':
        return piecesOf(token.tokens, { ...style, italic: true });
      case 'del':
        return piecesOf(token.tokens, { ...style, struck: true });
      case 'link':
        return piecesOf(token.tokens, isSafeLink(token.href) ? { ...style, href: token.href } : style);
      case 'image':
        return mediaAddress.safeParse(token.href).success
          ? [{ kind: 'picture', address: token.href, caption: token.text }]
          : [{ ...style, text: token.text }];
      case 'br':
        return [{ text: '\n' }];
      case 'escape':
      case 'codespan':
        return [{ ...style, text: token.text }];
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}

/** A picture stands alone, so it splits the paragraph that it was typed in. */
function paragraphsOf(tokens: Token[]): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const piece of piecesOf(tokens)) {
    const last = blocks.at(-1);
    if ('kind' in piece) blocks.push(piece);
    else if (last?.kind === 'paragraph') last.spans.push(piece);
    else if (piece.text.trim()) blocks.push({ kind: 'paragraph', spans: [piece] });
  }
  return blocks;
}

const asTyped = (text: string): TextBlock[] => [{ kind: 'paragraph', spans: [{ text: text.trim() }] }];

function blocksOf(tokens: Token[], depth: number): TextBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): TextBlock[] => {
    if (token.type === 'space' || token.type === 'def') return [];
    if (depth > DEEPEST) return asTyped(token.raw);
    switch (token.type) {
      case 'paragraph':
      case 'text':
        return paragraphsOf(token.tokens ?? []);
      case 'heading': {
        const spans = piecesOf(token.tokens).filter((piece) => 'text' in piece);
        return [{ kind: 'heading', major: token.depth <= 2, spans }];
      }
      case 'blockquote':
        return [{ kind: 'quote', blocks: blocksOf(token.tokens, depth + 1) }];
      case 'list': {
        const items = token.items.map((item, index) => ({
          marker: token.ordered ? `${Number(token.start) + index}.` : '•',
          blocks: blocksOf(item.tokens, depth + 1),
        }));
        return [{ kind: 'list', items }];
      }
      case 'hr':
        return [{ kind: 'rule' }];
      default:
        return asTyped(token.raw);
    }
  });
}

/**
 * Reads an editor's Markdown into the few shapes that the app and the console draw. No HTML is ever made:
 * tags stay as typed, and a link or a picture with an unsafe address becomes its words.
 */
export function readRichText(markdown: string): TextBlock[] {
  try {
    return blocksOf(new BoundedLexer({ gfm: true, breaks: true }).lex(markdown), 0);
  } catch {
    // Thousands of nested quotes overflow the stack.
    return asTyped(markdown);
  }
}

/** The blocks in reading order, with quotes and lists opened out. */
export const flatBlocks = (blocks: TextBlock[]): TextBlock[] =>
  blocks.flatMap((block) => {
    if (block.kind === 'quote') return flatBlocks(block.blocks);
    return block.kind === 'list' ? block.items.flatMap((item) => flatBlocks(item.blocks)) : [block];
  });

export const picturesIn = (markdown: string): string[] =>
  flatBlocks(readRichText(markdown)).flatMap((block) => (block.kind === 'picture' ? [block.address] : []));

/** The opening words without their formatting, for a card. */
export function openingWords(markdown: string, length: number): string {
  const words = flatBlocks(readRichText(markdown))
    .map((block) => ('spans' in block ? block.spans.map((span) => span.text).join('') : ''))
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
  return words.length <= length ? words : `${words.slice(0, length).replace(/\s\S*$/, '')}…`;
}
