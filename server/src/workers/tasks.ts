/** What the worker threads can be asked to do. Each takes one argument that can be cloned. */
export default {};
