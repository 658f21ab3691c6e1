import { type Mail, parseMail } from '../mail/inbox';
import type { Letter } from './panel-messages';
import { Saved } from './saved';

const LETTERS_KEPT = 200;

/** The mail that reached the inbox, newest first. */
export class Mailbox {
  private readonly saved: Saved<Letter[]>;
  letters: readonly Letter[];

  constructor(folder: string) {
    this.saved = new Saved(folder, 'inbox');
    this.letters = this.saved.read() ?? [];
  }

  async receive(mail: Mail): Promise<void> {
    const { subject = '', text = '', html } = await parseMail(mail);
    const id = (this.letters[0]?.id ?? 0) + 1;
    const letter = { id, at: Date.now(), to: mail.to.join(', '), subject, text, html: html || null };
    this.letters = this.saved.write([letter, ...this.letters].slice(0, LETTERS_KEPT));
  }
}
