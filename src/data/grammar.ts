import built from '../../assets/generated/grammar.json';
import type { GrammarItem } from '../session/grammar';

export const GRAMMAR_ITEMS = built as readonly GrammarItem[];

export function grammarItemById(id: string): GrammarItem | undefined {
  return GRAMMAR_ITEMS.find((item) => item.id === id);
}
