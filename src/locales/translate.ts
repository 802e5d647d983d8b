import { I18n } from 'i18n-js';

import type { Language } from '@/domain/locale';

import { en, type Messages } from './en';
import { es } from './es';

type PluralMessage = { one: string; other: string };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | PluralMessage
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

export type MessageKey = KeyPath<Messages>;

/** Values for a message's `%{name}` placeholders. `count` also selects the plural form. */
export type MessageParams = Record<string, string | number>;

export type Translate = (key: MessageKey, params?: MessageParams) => string;

export function createTranslate(language: Language): Translate {
  const i18n = new I18n({ en, es }, { locale: language });
  return (key, params) => i18n.t(key, params);
}
