/* exported askInSheet */
// Both scripts start with this. Styles are set from code, which a page's Content-Security-Policy allows.
const element = (tag, css, text = '') => {
  const made = document.createElement(tag);
  made.style.cssText = css;
  made.textContent = text;
  return made;
};

const BUTTON =
  'box-sizing:border-box;width:100%;min-height:48px;border-radius:24px;font:600 16px system-ui;cursor:pointer;';
const MAIN_BUTTON = `${BUTTON}margin-top:16px;border:0;background:#0b57d0;color:#fff`;
const OTHER_BUTTON = `${BUTTON}margin-top:8px;border:0;background:none;color:#0b57d0`;

/** Shows a bottom sheet, and resolves with true for its main button and false for the other. */
const askInSheet = (title, content, mainLabel, otherLabel) =>
  new Promise((resolve) => {
    const sheet = element(
      'dialog',
      'box-sizing:border-box;width:100%;max-width:440px;margin:auto auto 0;padding:24px 20px 12px;border:0;' +
        'border-radius:24px 24px 0 0;background:#fff;color:#1f1f1f;font:16px/1.4 system-ui;text-align:left;' +
        'box-shadow:0 0 0 100vmax #0006',
    );
    const main = element('button', MAIN_BUTTON, mainLabel);
    const other = element('button', OTHER_BUTTON, otherLabel);
    main.onclick = () => sheet.close('main');
    other.onclick = () => sheet.close();
    sheet.onclose = () => {
      sheet.remove();
      resolve(sheet.returnValue === 'main');
    };
    sheet.setAttribute('aria-label', title);
    sheet.append(
      element('h2', 'margin:0;font:600 20px system-ui', title),
      element('p', 'margin:4px 0 16px;font-size:13px;color:#5f6368', 'A stand-in. No real money moves.'),
      ...content,
      main,
      other,
    );
    document.body.append(sheet);
    sheet.showModal();
  });
