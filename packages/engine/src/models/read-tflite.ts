import { ByteBuffer } from 'flatbuffers';

/** One table of a FlatBuffer, read by field number. The numbers below are those of TensorFlow Lite's schema.fbs. */
export class Table {
  private readonly file: ByteBuffer;
  private readonly position: number;

  constructor(file: ByteBuffer, position: number) {
    this.file = file;
    this.position = position;
  }

  private locate(field: number): number | null {
    const offset = this.file.__offset(this.position, 4 + 2 * field);
    return offset === 0 ? null : this.position + offset;
  }

  byte(field: number): number {
    const at = this.locate(field);
    return at === null ? 0 : this.file.readInt8(at);
  }

  int(field: number): number {
    const at = this.locate(field);
    return at === null ? 0 : this.file.readInt32(at);
  }

  table(field: number): Table | null {
    const at = this.locate(field);
    return at === null ? null : new Table(this.file, this.file.__indirect(at));
  }

  /** A copy of a vector's bytes, aligned for any typed array. */
  vector(field: number, elementBytes = 1): ArrayBuffer {
    const at = this.locate(field);
    if (at === null) return new ArrayBuffer(0);
    const start = this.file.__vector(at);
    return new Uint8Array(this.file.bytes().subarray(start, start + this.file.__vector_len(at) * elementBytes)).buffer;
  }

  ints(field: number): number[] {
    return [...new Int32Array(this.vector(field, 4))];
  }

  tables(field: number): Table[] {
    const at = this.locate(field);
    if (at === null) return [];
    const start = this.file.__vector(at);
    return Array.from(
      { length: this.file.__vector_len(at) },
      (_, index) => new Table(this.file, this.file.__indirect(start + 4 * index)),
    );
  }
}

export interface TfliteTensor {
  name: string;
  shape: number[];
  /** A constant's values, dense and in row order; null for a tensor that is computed. */
  values: () => Float32Array | null;
}

export interface TfliteOperator {
  code: number;
  inputs: number[];
  output: number;
  options: Table | null;
}

export interface TfliteModel {
  tensors: TfliteTensor[];
  operators: TfliteOperator[];
  input: number;
}

export function readTflite(bytes: Uint8Array): TfliteModel {
  const file = new ByteBuffer(bytes);
  const model = new Table(file, file.__indirect(0));
  const codes = model.tables(1).map((code) => Math.max(code.byte(0), code.int(3)));
  const buffers = model.tables(4);
  const graph = model.tables(2)[0]!;
  return {
    input: graph.ints(1)[0]!,
    tensors: graph.tables(0).map((tensor) => ({
      name: new TextDecoder().decode(tensor.vector(3)),
      shape: tensor.ints(0),
      values: () => constantValues(tensor, buffers[tensor.int(2)]!.vector(0)),
    })),
    operators: graph.tables(3).map((operator) => ({
      code: codes[operator.int(0)]!,
      inputs: operator.ints(1),
      output: operator.ints(2)[0]!,
      options: operator.table(4),
    })),
  };
}

const NUMBER_READERS: Record<number, (data: ArrayBuffer) => Float32Array> = {
  0: (data) => new Float32Array(data),
  1: (data) => new Float32Array(new Uint16Array(data)).map(fromHalfFloat),
  2: (data) => new Float32Array(new Int32Array(data)),
};

function constantValues(tensor: Table, data: ArrayBuffer): Float32Array | null {
  if (data.byteLength === 0) return null;
  const stored = NUMBER_READERS[tensor.byte(1)]!(data);
  const sparsity = tensor.table(6);
  return sparsity ? densify(stored, tensor.ints(0), sparsity) : stored;
}

function fromHalfFloat(bits: number): number {
  const exponent = (bits >> 10) & 0x1f;
  const fraction = bits & 0x3ff;
  const size = exponent === 0 ? fraction / 2 ** 24 : ((1024 + fraction) * (1 << exponent)) / 2 ** 25;
  return bits & 0x8000 ? -size : size;
}

/** Expands weights whose last axis is stored as compressed sparse rows, the one layout that the detector uses. */
function densify(stored: Float32Array, shape: number[], sparsity: Table): Float32Array {
  const axes = sparsity.tables(2);
  const compressed = axes.map((axis) => axis.byte(0) === 1);
  if (axes.length !== shape.length || compressed.indexOf(true) !== shape.length - 1) {
    throw new Error('Unsupported sparse layout in a TFLite model');
  }
  const rowStarts = indexVector(axes.at(-1)!, 2);
  const columns = indexVector(axes.at(-1)!, 4);
  const rowLength = shape.at(-1)!;
  const dense = new Float32Array((rowStarts.length - 1) * rowLength);
  for (let row = 0; row < rowStarts.length - 1; row++) {
    for (let at = rowStarts[row]!; at < rowStarts[row + 1]!; at++) dense[row * rowLength + columns[at]!] = stored[at]!;
  }
  return dense;
}

/** A union of three integer widths: its tag is in `tagField` and its table in the next field. */
function indexVector(axis: Table, tagField: number): ArrayLike<number> {
  const Width = [Int32Array, Uint16Array, Uint8Array][axis.byte(tagField) - 1]!;
  return new Width(axis.table(tagField + 1)!.vector(0, Width.BYTES_PER_ELEMENT));
}
