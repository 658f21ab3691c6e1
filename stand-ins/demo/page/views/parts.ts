import { html, type TemplateResult } from 'lit-html';

export const clockTime = (at: number): string => new Date(at).toLocaleTimeString('en-GB');

/** A labelled row of buttons, of which one is pressed. */
export function choice<Value>(
  label: string,
  options: readonly (readonly [Value, string])[],
  chosen: Value,
  choose: (value: Value) => unknown,
): TemplateResult {
  return html`<div class="choice" role="group" aria-label=${label}>
    <span class="label">${label}</span>
    <div>
      ${options.map(
        ([value, text]) =>
          html`<button aria-pressed=${value === chosen} @click=${() => choose(value)}>${text}</button>`,
      )}
    </div>
  </div>`;
}

/** A submit handler that is given the text of the form's only field. */
export function withTyped(use: (text: string) => unknown): (event: SubmitEvent) => void {
  return (event) => {
    event.preventDefault();
    use((event.target as HTMLFormElement).querySelector('input')?.value.trim() ?? '');
  };
}
