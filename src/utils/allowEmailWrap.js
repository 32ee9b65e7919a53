const ZERO_WIDTH_SPACE = '\u200B';

/** Lets an email address in `text` wrap after its "@", rather than mid-word. */
export default function allowEmailWrap(text) {
  return text.replace('@', `@${ZERO_WIDTH_SPACE}`);
}
