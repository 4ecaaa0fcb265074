import { UnreachableError } from '../commonjs/appErrors';
import { createApiError } from './memoryServer';

const REQUEST_TIMEOUT_MS = 15_000;

function cloneAsJson(value) {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}

/**
 * One device's connection to a MemoryServer. Each fault applies to one Backend method if methodName is given,
 * else to all, until clearFaults.
 */
export class MemoryNetwork {
  serverUrl = 'https://fridgeside.test';
  /** Every request that the device has made, delivered or not. */
  requests = [];
  #interceptorsByMethod = new Map();

  constructor(public server) {}

  /** `interceptor` gets a function that delivers the request, and resolves to the response. */
  interceptRequests(interceptor, methodName = '*') {
    this.#interceptorsByMethod.set(methodName, interceptor);
  }

  clearFaults() {
    this.#interceptorsByMethod.clear();
  }

  dropRequests(methodName) {
    this.interceptRequests(() => Promise.reject(new UnreachableError('network')), methodName);
  }

  dropResponses(methodName, shouldDrop = () => true) {
    this.interceptRequests(async (deliverRequest) => {
      const response = await deliverRequest();
      if (shouldDrop()) throw new UnreachableError('network');
      return response;
    }, methodName);
  }

  hangRequests(methodName) {
    this.interceptRequests(() => new Promise(() => undefined), methodName);
  }

  delayResponses(delayMs, methodName) {
    this.interceptRequests(async (deliverRequest) => {
      const response = await deliverRequest();
      await new Promise((resolve) => this.server.clock.startTimer(resolve, delayMs));
      return response;
    }, methodName);
  }

  respondWithStatus(status, methodName, errorOptions) {
    this.interceptRequests(() => Promise.reject(createApiError(status, errorOptions)), methodName);
  }

  listSentWrites() {
    return this.requests
      .filter(({ methodName }) => methodName === 'sendWrite')
      .map(({ parameters }) => parameters[1]);
  }

  connectBackend({ token, onUnauthorized }) {
    const { readStream, ...handlers } = this.server.createHandlers(token);
    const methods = Object.entries(handlers).map(([methodName, handler]) => [
      methodName,
      (...parameters) =>
        this.#sendRequest(methodName, handler, parameters, REQUEST_TIMEOUT_MS).catch((error) => {
          if (error.status === 401) onUnauthorized?.();
          throw error;
        }),
    ]);
    return {
      ...Object.fromEntries(methods),
      readStream: (householdId, streamHandlers, signal) =>
        this.#sendRequest('readStream', readStream, [
          householdId,
          this.#muteDuringFaults(streamHandlers),
          signal,
        ]),
    };
  }

  #findInterceptor(methodName) {
    return this.#interceptorsByMethod.get(methodName) ?? this.#interceptorsByMethod.get('*');
  }

  /** An open stream goes silent when the network fails, as a real connection does. */
  #muteDuringFaults({ onOpen, onChange, onActivity }) {
    const guardHandler = (handler) => () => this.#findInterceptor('readStream') ?? handler();
    return { onOpen, onChange: guardHandler(onChange), onActivity: guardHandler(onActivity) };
  }

  #sendRequest(methodName, handler, parameters, timeoutMs) {
    this.requests.push({ methodName, parameters });
    const deliverRequest = async () => cloneAsJson(await handler(...parameters));
    const interceptor = this.#findInterceptor(methodName);
    const signal = parameters.find((parameter) => parameter?.aborted !== undefined);
    let cancelTimeout;
    return new Promise((resolve, reject) => {
      if (timeoutMs)
        cancelTimeout = this.server.clock.startTimer(
          () => reject(new UnreachableError('timeout')),
          timeoutMs,
        );
      signal?.addEventListener('abort', () => reject(new UnreachableError('network')));
      (interceptor ? interceptor(deliverRequest) : deliverRequest()).then(resolve, reject);
    }).finally(() => cancelTimeout?.());
  }
}
