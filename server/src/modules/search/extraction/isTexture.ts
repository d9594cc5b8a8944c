/** Below this, a line is usually a texture that the detector mistook for text. */
const MIN_LINE_CONFIDENCE = 0.7;

/** Vent slots, holes and railings are recognized, with high confidence, as one repeated glyph or its lookalikes. */
const REPEATED_GLYPH = /^(?:(.)\1{5,}|[0Oo]{6,}|[1Il|]{6,})$/u;

export function isTexture(line: { text: string; confidence: number }): boolean {
  return (
    line.confidence < MIN_LINE_CONFIDENCE ||
    REPEATED_GLYPH.test(line.text.replaceAll(' ', ''))
  );
}
