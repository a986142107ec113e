import { html } from './html';
import type { Html } from './html';
import type { Input } from './inputs';
import { logo, styles } from './look';

export interface Notice {
  title: string;
  text: string;
  footer?: Html;
}

export interface Form extends Notice {
  inputs: Input[];
  button: string;
}

/** A message for each field that has one, by name, and under `form` one for the whole form. */
export type Problems = Partial<Record<string, string>>;

export const renderNotice = ({ title, text, footer }: Notice, content?: Html): string =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title} · Folds</title>
        ${styles}
      </head>
      <body>
        <main>
          <header>
            ${logo}
            <h1>${title}</h1>
            <p>${text}</p>
          </header>
          ${content} ${footer && html`<footer>${footer}</footer>`}
        </main>
      </body>
    </html>`.text;

function renderInput(input: Input, problem: string | undefined, focused: boolean) {
  const { name, label, type, autocomplete, value, hint, minLength, readonly } = input;
  const noteId = `${name}-note`;
  const note = problem
    ? html`<p id="${noteId}" class="problem" role="alert">${problem}</p>`
    : hint && html`<p id="${noteId}" class="hint">${hint}</p>`;
  const attributes = [
    value && html` value="${value}"`,
    minLength && html` minlength="${minLength}"`,
    note && html` aria-describedby="${noteId}"`,
    problem && html` aria-invalid="true"`,
    readonly && html` readonly`,
    focused && html` autofocus`,
  ];
  return html`<div>
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      autocomplete="${autocomplete}"
      autocapitalize="none"
      autocorrect="off"
      spellcheck="false"
      required
      ${attributes} />
    ${note}
  </div>`;
}

export function renderForm(
  form: Form,
  action: string,
  hidden: Record<string, string | undefined>,
  problems: Problems
): string {
  const { inputs, button } = form;
  const focused = inputs.find(({ name }) => problems[name]) ?? inputs.find(({ value }) => !value);
  return renderNotice(
    form,
    html`<form method="post" action="${action}">
      ${Object.entries(hidden).map(
        ([name, value]) => value && html`<input type="hidden" name="${name}" value="${value}" />`
      )}
      ${problems.form && html`<p class="problem banner" role="alert">${problems.form}</p>`}
      ${inputs.map((input) => renderInput(input, problems[input.name], input === focused))}
      <button type="submit">${button}</button>
    </form>`
  );
}
