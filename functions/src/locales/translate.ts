import { createInstance } from 'i18next';

import legal from '../../../domain/legal/en.json';
import linkPages from './en/linkPages.json';
import moderationMail from './en/moderationMail.json';
import push from './en/push.json';
import signInMail from './en/signInMail.json';

const en = { legal, linkPages, moderationMail, push, signInMail };

type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

type Translate = (key: KeyPath<typeof en>, values?: Record<string, string | number>) => string;

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Mail and push are plain text. The link pages escape at the point of rendering HTML.
  interpolation: { escapeValue: false },
});

// i18next's key types are global and describe the app's texts, so the server declares its own.
export const translate = i18n.t as unknown as Translate;
