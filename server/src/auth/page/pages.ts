import Mustache from 'mustache';
import { PROBLEM_FIELDS, type Form, type Look, type Mode, type PageQuery, type Problem } from '../form';
import { STYLE } from './style';
import { TEXTS } from './texts';

// Mustache escapes every {{value}}, so typed text stays text.
const FRAME = `<!doctype html>
<html lang="{{text.tag}}" class="{{theme}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}} · {{text.brand}}</title>
  <style>${STYLE}</style>
</head>
<body><main><p class="brand">{{text.brand}}</p><h1>{{title}}</h1><p>{{lead}}</p>{{> content}}</main></body>
</html>`;

const FORM = `
<nav>{{#tabs}}<a href="{{href}}" {{#isCurrent}}aria-current="page"{{/isCurrent}}>{{label}}</a>{{/tabs}}</nav>
<form method="post" novalidate>
  {{#fields}}
  <label for="{{name}}">{{label}}</label>
  <input id="{{name}}" name="{{name}}" type="{{type}}" value="{{value}}" autocomplete="{{autocomplete}}"
    autocapitalize="none" spellcheck="false" aria-describedby="{{name}}-note" required
    {{#error}}aria-invalid="true" autofocus{{/error}}>
  <small id="{{name}}-note" {{#error}}role="alert"{{/error}}>{{error}}{{^error}}{{hint}}{{/error}}</small>
  {{/fields}}
  <button class="main">{{submit}}</button>
</form>
{{#forgotHref}}<a href="{{forgotHref}}">{{text.forgot}}</a>{{/forgotHref}}`;

const RECOVERY_CODE = `<code>{{recoveryCode}}</code><a class="main" href="{{returnUrl}}">{{submit}}</a>`;

const EMAIL = { name: 'email', type: 'email', autocomplete: 'username', wording: 'email' } as const;
const CODE = { name: 'recoveryCode', type: 'text', autocomplete: 'off', wording: 'recoveryCode' } as const;
const PASSWORD = { name: 'password', type: 'password', autocomplete: 'new-password' } as const;
const FIELDS = {
  signIn: [EMAIL, { ...PASSWORD, autocomplete: 'current-password', wording: 'password' }],
  create: [EMAIL, { ...PASSWORD, wording: 'firstPassword' }],
  recover: [EMAIL, CODE, { ...PASSWORD, wording: 'newPassword' }],
} as const;

const page = ({ language, theme }: Look, content: string, view: object): string =>
  Mustache.render(FRAME, { text: TEXTS[language], theme, ...view }, { content });

export function formPage(query: PageQuery, typed?: Form, problem?: Problem): string {
  const text = TEXTS[query.language];
  const hrefOf = (mode: Mode): string => `?${new URLSearchParams({ ...query, mode }).toString()}`;
  return page(query, FORM, {
    ...text.modes[query.mode],
    forgotHref: query.mode === 'signIn' && hrefOf('recover'),
    tabs: (['signIn', 'create'] as const).map((mode) => ({
      href: hrefOf(mode),
      label: text.modes[mode].submit,
      isCurrent: mode === query.mode,
    })),
    fields: FIELDS[query.mode].map((field) => ({
      ...field,
      ...text.fields[field.wording],
      value: field.name === 'password' ? '' : typed?.[field.name],
      error: problem && PROBLEM_FIELDS[problem] === field.name ? text.problems[problem] : '',
    })),
  });
}

export const recoveryCodePage = (look: Look, recoveryCode: string, returnUrl: string): string =>
  page(look, RECOVERY_CODE, { ...TEXTS[look.language].saveCode, recoveryCode, returnUrl });

export const badLinkPage = (look: Look): string => page(look, '', TEXTS[look.language].badLink);
