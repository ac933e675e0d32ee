import type { Stage, Tensors } from './catalogue.ts';
import { OnnxGraph } from './onnx-graph.ts';
import { readTflite, type Table, type TfliteModel, type TfliteOperator } from './read-tflite.ts';

/** What a translator may ask about the operator in hand. Inputs are named by their place in its list. */
interface Step {
  graph: OnnxGraph;
  options: Table;
  inputCount: number;
  outputShape: number[];
  value(input: number): string;
  shape(input: number): number[];
  constant(input: number): Float32Array;
}

const RELU = 1;
const RELU6 = 3;
const PADDING_SAME = 0;

/** By TensorFlow Lite's operator code: the few that BlazePose's detector and landmark models use. */
const TRANSLATORS: Record<number, (step: Step) => string> = {
  0: (step) => activate(step, step.graph.node('Add', [step.value(0), step.value(1)]), 0),
  2: concatenate,
  3: (step) => activate(step, convolve(step, { depthwise: false }), 3),
  4: (step) => activate(step, convolve(step, { depthwise: true }), 4),
  5: (step) => step.graph.node('DepthToSpace', [step.value(0)], { blocksize: step.options.int(0), mode: 'DCR' }),
  14: (step) => step.graph.node('Sigmoid', [step.value(0)]),
  17: maxPool,
  22: reshape,
  23: resizeBilinear,
  34: pad,
};

/**
 * Converts a stage of a model, keeping only what its outputs need.
 * Pictures, the input (`image`) among them, become channels-first, which is the layout ONNX Runtime is fast in.
 */
export function tfliteToOnnx(bytes: Uint8Array, { inputs: namedInputs, outputs }: Stage, weightsFile: string) {
  const model = readTflite(bytes);
  const graph = new OnnxGraph(weightsFile);
  const producers = new Map(model.operators.map((operator) => [operator.output, operator]));
  const find = (tensors: Tensors) =>
    new Map(Object.entries(tensors).map(([ours, name]) => [tensorNamed(model, name), ours]));
  const [starts, ends] = [namedInputs ? find(namedInputs) : new Map([[model.input, 'image']]), find(outputs)];
  const converted = new Map(starts);

  // Dequantize and densify only unpack a constant, which the reader has done already.
  const constantAt = (tensor: number): Float32Array =>
    model.tensors[tensor]!.values() ?? constantAt(producers.get(tensor)!.inputs[0]!);

  const valueAt = (tensor: number): string => {
    const name = converted.get(tensor) ?? translate(producers.get(tensor)!);
    converted.set(tensor, name);
    return name;
  };

  const translate = ({ code, inputs, output, options }: TfliteOperator): string => {
    const translator = TRANSLATORS[code];
    if (!translator) throw new Error(`Unsupported TFLite operator ${code}`);
    return translator({
      graph,
      options: options!,
      inputCount: inputs.length,
      outputShape: model.tensors[output]!.shape,
      value: (input) => valueAt(inputs[input]!),
      shape: (input) => model.tensors[inputs[input]!]!.shape,
      constant: (input) => constantAt(inputs[input]!),
    });
  };

  for (const [tensor, name] of ends) graph.node('Identity', [valueAt(tensor)], {}, name);
  const shapesOf = (tensors: Map<number, string>) =>
    Object.fromEntries([...tensors].map(([tensor, name]) => [name, channelsFirst(model.tensors[tensor]!.shape)]));
  return graph.encode(shapesOf(starts), shapesOf(ends));
}

function tensorNamed(model: TfliteModel, name: string): number {
  const tensor = model.tensors.findIndex((candidate) => candidate.name === name);
  if (tensor < 0) throw new Error(`The TFLite model has no tensor ${name}`);
  return tensor;
}

function channelsFirst(perAxis: number[]): number[] {
  return perAxis.length === 4 ? [0, 3, 1, 2].map((axis) => perAxis[axis]!) : perAxis;
}

function activate({ graph, options }: Step, value: string, optionField: number): string {
  const activation = options.byte(optionField);
  if (activation === 0) return value;
  if (activation === RELU) return graph.node('Relu', [value]);
  if (activation === RELU6) return graph.node('Clip', [value, graph.floats([0], []), graph.floats([6], [])]);
  throw new Error(`Unsupported TFLite activation ${activation}`);
}

/** Convolutions and pools keep their padding and strides in the same three fields. */
function slidingWindow({ options, shape, outputShape }: Step, kernel: number[]) {
  const strides = [options.int(2), options.int(1)];
  const missing = [0, 1].map((axis) => {
    const needed = (outputShape[axis + 1]! - 1) * strides[axis]! + kernel[axis]!;
    return options.byte(0) === PADDING_SAME ? Math.max(0, needed - shape(0)[axis + 1]!) : 0;
  });
  const pads = [...missing.map((total) => Math.floor(total / 2)), ...missing.map((total) => Math.ceil(total / 2))];
  return { kernel_shape: kernel, strides, pads };
}

function convolve(step: Step, { depthwise }: { depthwise: boolean }): string {
  const [filters, height, width, channels] = step.shape(1) as [number, number, number, number];
  const stored = step.constant(1);
  const area = height * width;
  const weights = new Float32Array(stored.length);
  for (let at = 0; at < stored.length; at++) {
    const channel = at % channels;
    const spot = ((at - channel) / channels) % area;
    const filterStart = at - spot * channels - channel;
    weights[filterStart + channel * area + spot] = stored[at]!;
  }
  const dims = depthwise ? [channels, 1, height, width] : [filters, channels, height, width];
  const { graph } = step;
  return graph.node('Conv', [step.value(0), graph.weights(weights, dims), graph.floats(step.constant(2), [dims[0]!])], {
    ...slidingWindow(step, [height, width]),
    group: depthwise ? channels : 1,
  });
}

function maxPool(step: Step): string {
  const kernel = [step.options.int(4), step.options.int(3)];
  return activate(step, step.graph.node('MaxPool', [step.value(0)], slidingWindow(step, kernel)), 5);
}

function pad({ graph, value, constant }: Step): string {
  const amounts = [...constant(1)];
  const side = (parity: number) => channelsFirst(amounts.filter((_, index) => index % 2 === parity));
  return graph.node('Pad', [value(0), graph.integers([...side(0), ...side(1)])]);
}

function resizeBilinear({ graph, value, options, outputShape }: Step): string {
  const sampling = options.byte(2) ? 'align_corners' : options.byte(3) ? 'half_pixel' : 'asymmetric';
  return graph.node('Resize', [value(0), '', '', graph.integers(channelsFirst(outputShape))], {
    mode: 'linear',
    coordinate_transformation_mode: sampling,
  });
}

/** These models reshape only to flatten a picture into their results, which list channels last. */
function reshape({ graph, value, outputShape }: Step): string {
  const channelsLast = graph.node('Transpose', [value(0)], { perm: [0, 2, 3, 1] });
  return graph.node('Reshape', [channelsLast, graph.integers(outputShape)]);
}

function concatenate({ graph, value, inputCount, options }: Step): string {
  const parts = Array.from({ length: inputCount }, (_, input) => value(input));
  return graph.node('Concat', parts, { axis: options.int(0) });
}
