// The app loads as CommonJS. An ES module that imported these directly would get second copies of the classes.
export { BackendError, UnreachableError } from '../../../mobile/src/api/errors';
