import protos from 'onnx-proto';
import type { onnx as Onnx } from 'onnx-proto';

const { onnx } = protos;
const { FLOAT, INT64 } = onnx.TensorProto.DataType;
const { INT, INTS, STRING } = onnx.AttributeProto.AttributeType;
const IR_VERSION = 7;
const OPSET = 13;

export type Attributes = Record<string, number | number[] | string>;

/** Collects the nodes and constants of one ONNX graph. Each method returns the name of the value it made. */
export class OnnxGraph {
  private readonly nodes: Onnx.INodeProto[] = [];
  private readonly constants: Onnx.ITensorProto[] = [];

  node(opType: string, input: string[], attributes: Attributes = {}, name = `v${this.nodes.length}`): string {
    this.nodes.push({ opType, input, output: [name], attribute: Object.entries(attributes).map(toAttribute) });
    return name;
  }

  floats(values: ArrayLike<number>, dims: number[]): string {
    return this.constant(FLOAT, Float32Array.from(values).buffer, dims);
  }

  integers(values: number[]): string {
    return this.constant(INT64, BigInt64Array.from(values, BigInt).buffer, [values.length]);
  }

  private constant(dataType: number, data: ArrayBuffer, dims: number[]): string {
    const name = `c${this.constants.length}`;
    this.constants.push({ name, dataType, dims, rawData: new Uint8Array(data) });
    return name;
  }

  encode(inputs: Record<string, number[]>, outputs: Record<string, number[]>): Uint8Array {
    const graph = {
      name: 'converted',
      node: this.nodes,
      initializer: this.constants,
      input: Object.entries(inputs).map(toValueInfo),
      output: Object.entries(outputs).map(toValueInfo),
    };
    return onnx.ModelProto.encode({ irVersion: IR_VERSION, opsetImport: [{ version: OPSET }], graph }).finish();
  }
}

function toAttribute([name, value]: [string, Attributes[string]]): Onnx.IAttributeProto {
  if (typeof value === 'string') return { name, type: STRING, s: new TextEncoder().encode(value) };
  return typeof value === 'number' ? { name, type: INT, i: value } : { name, type: INTS, ints: value };
}

function toValueInfo([name, shape]: [string, number[]]): Onnx.IValueInfoProto {
  return { name, type: { tensorType: { elemType: FLOAT, shape: { dim: shape.map((dimValue) => ({ dimValue })) } } } };
}
