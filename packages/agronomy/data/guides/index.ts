export default [] as unknown[];
