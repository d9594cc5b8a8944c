// The constants and field order are those of the GGUF format, version 3.
const WIDTH = 64;
const ALIGNMENT = 32;
const valueTypes = {
  uint32: 4,
  int32: 5,
  float32: 6,
  bool: 7,
  string: 8,
  array: 9,
};
const tokenTypes = { normal: 1, unknown: 2, control: 3, byte: 6 };
const FLOAT32_TENSOR = 0;

const encodeUint32 = (value: number) =>
  Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value: number) =>
  Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeString = (value: string) =>
  Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]);
const encoders = {
  uint32: encodeUint32,
  int32: encodeUint32,
  float32: (value: number) => Buffer.from(Float32Array.of(value).buffer),
  bool: (value: boolean) => Buffer.of(Number(value)),
  string: encodeString,
};

function encodeMetadata(key, type, value) {
  const parts = Array.isArray(value)
    ? [
        encodeUint32(valueTypes.array),
        encodeUint32(valueTypes[type]),
        encodeUint64(value.length),
        ...value.map(encoders[type]),
      ]
    : [encodeUint32(valueTypes[type]), encoders[type](value)];
  return Buffer.concat([encodeString(key), ...parts]);
}

const tokens = [
  { text: '<unk>', type: tokenTypes.unknown },
  { text: '<s>', type: tokenTypes.control },
  { text: '</s>', type: tokenTypes.control },
  ...Array.from({ length: 256 }, (_value, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: tokenTypes.byte,
  })),
  ...[...'abcdefghijklmnopqrstuvwxyz{}":,'].map(text => ({
    text,
    type: tokenTypes.normal,
  })),
];

const tensorShapes = {
  token_embd: [WIDTH, tokens.length],
  output: [WIDTH, tokens.length],
  output_norm: [WIDTH],
  'blk.0.attn_norm': [WIDTH],
  'blk.0.attn_q': [WIDTH, WIDTH],
  'blk.0.attn_k': [WIDTH, WIDTH],
  'blk.0.attn_v': [WIDTH, WIDTH],
  'blk.0.attn_output': [WIDTH, WIDTH],
  'blk.0.ffn_norm': [WIDTH],
  'blk.0.ffn_gate': [WIDTH, WIDTH],
  'blk.0.ffn_up': [WIDTH, WIDTH],
  'blk.0.ffn_down': [WIDTH, WIDTH],
};

/** Only normal tokens get output weights, so the model never emits invalid UTF-8 or stops early. */
function createWeights(name: string, weightCount: number) {
  return Float32Array.from({ length: weightCount }, (_value, index) => {
    const isSuppressed =
      name === 'output' &&
      tokens[Math.floor(index / WIDTH)].type !== tokenTypes.normal;
    // Pseudo-random, and the same on every run.
    return isSuppressed ? 0 : Math.sin(index * index + name.length) / 10;
  });
}

/** A one-layer model of random weights: it verifies the protocol, not the quality of answers. */
export function buildRandomModel(): Buffer {
  const metadata = [
    encodeMetadata('general.architecture', 'string', 'llama'),
    encodeMetadata('llama.context_length', 'uint32', 2048),
    encodeMetadata('llama.embedding_length', 'uint32', WIDTH),
    encodeMetadata('llama.feed_forward_length', 'uint32', WIDTH),
    encodeMetadata('llama.block_count', 'uint32', 1),
    encodeMetadata('llama.attention.head_count', 'uint32', 1),
    encodeMetadata('llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5),
    encodeMetadata('tokenizer.ggml.model', 'string', 'llama'),
    encodeMetadata('tokenizer.ggml.add_space_prefix', 'bool', false),
    encodeMetadata(
      'tokenizer.ggml.tokens',
      'string',
      tokens.map(token => token.text),
    ),
    encodeMetadata(
      'tokenizer.ggml.token_type',
      'int32',
      tokens.map(token => token.type),
    ),
  ];

  const tensorInfos = [];
  const tensorData = [];
  let offset = 0;
  for (const [name, shape] of Object.entries(tensorShapes)) {
    const weights = createWeights(name, shape[0] * (shape[1] ?? 1));
    tensorInfos.push(
      encodeString(`${name}.weight`),
      encodeUint32(shape.length),
      ...shape.map(encodeUint64),
      encodeUint32(FLOAT32_TENSOR),
      encodeUint64(offset),
    );
    tensorData.push(Buffer.from(weights.buffer));
    offset += weights.byteLength;
  }

  const header = Buffer.concat([
    Buffer.from('GGUF'),
    encodeUint32(3),
    encodeUint64(tensorData.length),
    encodeUint64(metadata.length),
    ...metadata,
    ...tensorInfos,
  ]);
  const paddedLength = Math.ceil(header.length / ALIGNMENT) * ALIGNMENT;
  return Buffer.concat([Buffer.concat([header], paddedLength), ...tensorData]);
}
