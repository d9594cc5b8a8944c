export interface AnswerSpan {
  text: string;
  isBold: boolean;
}

const BULLET_PATTERN = /^( *)[-*] +/gm;
const HEADING_MARKER_PATTERN = /^#{1,6} +(?=\D)/gm;
const BOLD_PATTERN = /\*\*([^\s*](?:[^*\n]*[^\s*])?)\*\*/;

/** The prompt asks for plain text, but a model may still write Markdown's bold, lists and headings. */
export function parseAnswer(answerText: string): AnswerSpan[] {
  return answerText
    .replace(BULLET_PATTERN, '$1• ')
    .replace(HEADING_MARKER_PATTERN, '')
    .split(BOLD_PATTERN)
    .map((text, index) => ({ text, isBold: index % 2 === 1 }));
}
