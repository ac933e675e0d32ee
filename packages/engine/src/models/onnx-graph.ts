import protos from 'onnx-proto';
import type { onnx as Onnx } from 'onnx-proto';

const { onnx } = protos;
const { FLOAT, INT64 } = onnx.TensorProto.DataType;
const { INT, INTS, STRING } = onnx.AttributeProto.AttributeType;
const { EXTERNAL } = onnx.TensorProto.DataLocation;
const IR_VERSION = 7;
const OPSET = 13;

export type Attributes = Record<string, number | number[] | string>;

/** Collects the nodes and constants of one ONNX graph. Each method returns the name of the value it made. */
export class OnnxGraph {
  private readonly nodes: Onnx.INodeProto[] = [];
  private readonly constants: Onnx.ITensorProto[] = [];
  private readonly weightsFile: string;
  private readonly weightParts: Uint8Array[] = [];
  private weightBytes = 0;

  /** The weights go in a file of this name beside the graph. ONNX Runtime maps it, and so loads with one copy fewer. */
  constructor(weightsFile: string) {
    this.weightsFile = weightsFile;
  }

  node(opType: string, input: string[], attributes: Attributes = {}, name = `v${this.nodes.length}`): string {
    this.nodes.push({ opType, input, output: [name], attribute: Object.entries(attributes).map(toAttribute) });
    return name;
  }

  weights(values: Float32Array, dims: number[]): string {
    const place = { location: this.weightsFile, offset: this.weightBytes, length: values.byteLength };
    this.weightParts.push(bytesOf(values));
    this.weightBytes += values.byteLength;
    const externalData = Object.entries(place).map(([key, value]) => ({ key, value: `${value}` }));
    return this.constant({ dataType: FLOAT, dims, dataLocation: EXTERNAL, externalData });
  }

  floats(values: ArrayLike<number>, dims: number[]): string {
    return this.constant({ dataType: FLOAT, dims, rawData: bytesOf(Float32Array.from(values)) });
  }

  integers(values: number[]): string {
    return this.constant({
      dataType: INT64,
      dims: [values.length],
      rawData: bytesOf(BigInt64Array.from(values, BigInt)),
    });
  }

  private constant(tensor: Onnx.ITensorProto): string {
    const name = `c${this.constants.length}`;
    this.constants.push({ name, ...tensor });
    return name;
  }

  encode(inputs: Record<string, number[]>, outputs: Record<string, number[]>) {
    const graph = {
      name: 'converted',
      node: this.nodes,
      initializer: this.constants,
      input: Object.entries(inputs).map(toValueInfo),
      output: Object.entries(outputs).map(toValueInfo),
    };
    const model = onnx.ModelProto.encode({ irVersion: IR_VERSION, opsetImport: [{ version: OPSET }], graph }).finish();
    return { model, weights: Buffer.concat(this.weightParts) };
  }
}

const bytesOf = ({ buffer }: ArrayBufferView) => new Uint8Array(buffer);

function toAttribute([name, value]: [string, Attributes[string]]): Onnx.IAttributeProto {
  if (typeof value === 'string') return { name, type: STRING, s: new TextEncoder().encode(value) };
  return typeof value === 'number' ? { name, type: INT, i: value } : { name, type: INTS, ints: value };
}

function toValueInfo([name, shape]: [string, number[]]): Onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType: FLOAT, shape: { dim: shape.map((dimValue) => ({ dimValue })) } } } };
}
