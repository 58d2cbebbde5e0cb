// Writes a real, loadable llama model that babbles. It proves the plumbing and nothing about the writing.
import fs from 'node:fs';

const WIDTH = 32;
const TYPE = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };
const TOKEN = { normal: 1, unknown: 2, control: 3, byte: 6 };
const WORDS = 'plan build share learn review clear steady useful reports teams goals work'.split(' ');

function number(write, size, value) {
  const bytes = Buffer.alloc(size);
  bytes[write](value);
  return bytes;
}
const u32 = (value) => number('writeUInt32LE', 4, value);
const u64 = (value) => number('writeBigUInt64LE', 8, BigInt(value));
const ENCODE = {
  uint32: u32,
  int32: u32,
  float32: (value) => number('writeFloatLE', 4, value),
  bool: (value) => Buffer.from([value ? 1 : 0]),
  string: (value) => Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]),
};

function entry([key, type, value]) {
  const body = Array.isArray(value)
    ? [u32(TYPE.array), u32(TYPE[type]), u64(value.length), ...value.map(ENCODE[type])]
    : [u32(TYPE[type]), ENCODE[type](value)];
  return Buffer.concat([ENCODE.string(key), ...body]);
}

/** Each token with its type and its logit, which is the same whatever came before. */
function vocabulary() {
  const printable = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
  const logitOf = (mark) => (mark === '"' ? 10.3 : '{}[],:'.includes(mark) ? 0 : -5);
  return [
    ['<unk>', TOKEN.unknown, -30],
    ['<s>', TOKEN.control, -30],
    ['</s>', TOKEN.control, 5],
    ...Array.from({ length: 256 }, (_, byte) => [
      `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
      TOKEN.byte,
      -30,
    ]),
    ['▁', TOKEN.normal, -10],
    ...printable.map((mark) => [mark, TOKEN.normal, logitOf(mark)]),
    ...WORDS.map((word) => [`▁${word}`, TOKEN.normal, 10]),
  ];
}

export function writeTinyGguf(file) {
  const tokens = vocabulary();
  const filled = (value, ...shape) => ({
    shape,
    data: new Float32Array(shape.reduce((a, b) => a * b)).fill(value),
  });
  const tensors = Object.entries({
    token_embd: filled(1, WIDTH, tokens.length),
    output_norm: filled(1, WIDTH),
    output: {
      shape: [WIDTH, tokens.length],
      data: Float32Array.from(tokens.flatMap(([, , logit]) => Array(WIDTH).fill(logit / WIDTH))),
    },
    'blk.0.attn_norm': filled(1, WIDTH),
    'blk.0.ffn_norm': filled(1, WIDTH),
    ...Object.fromEntries(
      ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) => [
        `blk.0.${name}`,
        filled(0, WIDTH, WIDTH),
      ]),
    ),
  });
  const metadata = [
    ['general.architecture', 'string', 'llama'],
    ['llama.context_length', 'uint32', 4096],
    ['llama.embedding_length', 'uint32', WIDTH],
    ['llama.block_count', 'uint32', 1],
    ['llama.feed_forward_length', 'uint32', WIDTH],
    ['llama.attention.head_count', 'uint32', 1],
    ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
    ['tokenizer.ggml.model', 'string', 'llama'],
    ['tokenizer.ggml.tokens', 'string', tokens.map(([text]) => text)],
    ['tokenizer.ggml.token_type', 'int32', tokens.map(([, type]) => type)],
    ['tokenizer.ggml.add_space_prefix', 'bool', false],
  ];
  let offset = 0;
  const index = tensors.flatMap(([name, { shape, data }]) => {
    const start = offset;
    offset += data.byteLength;
    return [ENCODE.string(`${name}.weight`), u32(shape.length), ...shape.map(u64), u32(0), u64(start)];
  });
  const head = Buffer.concat([
    Buffer.from('GGUF'),
    u32(3),
    u64(tensors.length),
    u64(metadata.length),
    ...metadata.map(entry),
    ...index,
  ]);
  const padding = Buffer.alloc(-head.length & 31);
  fs.writeFileSync(
    file,
    Buffer.concat([head, padding, ...tensors.map(([, { data }]) => Buffer.from(data.buffer))]),
  );
  return file;
}
