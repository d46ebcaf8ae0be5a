import onnxProto, { type onnx } from 'onnx-proto';
import type { TensorReader } from './safetensors';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
const { FLOAT, INT8, INT64 } = TensorProto.DataType;

const CONTRIB_DOMAIN = 'com.microsoft';
const CONTRIB_OPERATORS = new Set(['DynamicQuantizeMatMul', 'FastGelu', 'Gelu', 'MultiHeadAttention']);
const WEIGHT_ALIGNMENT_BYTES = 4096;

export const WEIGHTS_FILE_NAME = 'weights.bin';

type Attribute = number | number[] | string | { float: number };
export type WeightLoader<Data = Float32Array> = (readTensor: TensorReader) => Promise<Data>;

function encodeAttribute(name: string, value: Attribute): onnx.IAttributeProto {
  if (typeof value === 'number') return { name, type: AttributeProto.AttributeType.INT, i: value };
  if (Array.isArray(value)) return { name, type: AttributeProto.AttributeType.INTS, ints: value };
  if (typeof value === 'string')
    return { name, type: AttributeProto.AttributeType.STRING, s: Buffer.from(value) };
  return { name, type: AttributeProto.AttributeType.FLOAT, f: value.float };
}

/**
 * Describes an ONNX graph. Methods take and return value names. Weights are external data with lazy
 * loaders, so that describing a graph reads no file.
 */
export class GraphBuilder {
  readonly weights: { byteOffset: number; load: WeightLoader<Float32Array | Int8Array> }[] = [];
  private readonly nodes: onnx.INodeProto[] = [];
  private readonly initializers: onnx.ITensorProto[] = [];
  private readonly inputs: onnx.IValueInfoProto[] = [];
  private readonly outputs: onnx.IValueInfoProto[] = [];
  private weightByteCount = 0;

  addInput(name: string, dims: number[]): string {
    const shape = { dim: dims.map((dimValue) => ({ dimValue })) };
    this.inputs.push({ name, type: { tensorType: { elemType: FLOAT, shape } } });
    return name;
  }

  addOutput(name: string, value: string): void {
    this.nodes.push({ opType: 'Identity', input: [value], output: [name] });
    this.outputs.push({ name, type: { tensorType: { elemType: FLOAT } } });
  }

  addNode(opType: string, inputs: string[], attributes: Record<string, Attribute> = {}): string {
    return this.addMultiOutputNode(opType, inputs, 1, attributes)[0]!;
  }

  addMultiOutputNode(
    opType: string,
    inputs: string[],
    outputCount: number,
    attributes: Record<string, Attribute> = {},
  ): string[] {
    const outputs = Array.from(
      { length: outputCount },
      (_, index) => `${opType}_${this.nodes.length}_${index}`,
    );
    this.nodes.push({
      opType,
      domain: CONTRIB_OPERATORS.has(opType) ? CONTRIB_DOMAIN : '',
      input: inputs,
      output: outputs,
      attribute: Object.entries(attributes).map(([name, value]) => encodeAttribute(name, value)),
    });
    return outputs;
  }

  addIntegers(values: number[]): string {
    return this.addInitializer({ dataType: INT64, dims: [values.length], int64Data: values });
  }

  addFloats(values: number[], dims = [values.length]): string {
    return this.addInitializer({ dataType: FLOAT, dims, floatData: values });
  }

  addReshape(value: string, dims: number[]): string {
    return this.addNode('Reshape', [value, this.addIntegers(dims)]);
  }

  addSlice(value: string, axis: number, start: number, end: number): string {
    return this.addNode('Slice', [value, ...[start, end, axis].map((bound) => this.addIntegers([bound]))]);
  }

  addFloatWeight(dims: number[], load: WeightLoader): string {
    return this.addWeight(FLOAT, Float32Array.BYTES_PER_ELEMENT, dims, load);
  }

  addInt8Weight(dims: number[], load: WeightLoader<Int8Array>): string {
    return this.addWeight(INT8, Int8Array.BYTES_PER_ELEMENT, dims, load);
  }

  encodeModel(): Uint8Array {
    return ModelProto.encode({
      irVersion: 8,
      opsetImport: [
        { domain: '', version: 17 },
        { domain: CONTRIB_DOMAIN, version: 1 },
      ],
      graph: {
        name: 'encoder',
        node: this.nodes,
        initializer: this.initializers,
        input: this.inputs,
        output: this.outputs,
      },
    }).finish();
  }

  private addInitializer(tensor: onnx.ITensorProto): string {
    const name = `initializer_${this.initializers.length}`;
    this.initializers.push({ ...tensor, name });
    return name;
  }

  private addWeight(
    dataType: number,
    bytesPerElement: number,
    dims: number[],
    load: WeightLoader<Float32Array | Int8Array>,
  ): string {
    const byteOffset = this.weightByteCount;
    const byteCount = dims.reduce((product, size) => product * size, bytesPerElement);
    this.weightByteCount += Math.ceil(byteCount / WEIGHT_ALIGNMENT_BYTES) * WEIGHT_ALIGNMENT_BYTES;
    this.weights.push({ byteOffset, load });
    return this.addInitializer({
      dataType,
      dims,
      dataLocation: TensorProto.DataLocation.EXTERNAL,
      externalData: [
        { key: 'location', value: WEIGHTS_FILE_NAME },
        { key: 'offset', value: String(byteOffset) },
        { key: 'length', value: String(byteCount) },
      ],
    });
  }
}
