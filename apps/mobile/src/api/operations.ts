import type { paths } from './schema';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of openapi.json that have an operation for `M`. */
export type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type JsonContent<Value> = Value extends { content: { 'application/json': infer Json } }
  ? Json
  : undefined;

export type RequestOptions<Operation> = Operation extends {
  parameters: infer Parameters;
  requestBody?: infer Body;
}
  ? Pick<Parameters, Extract<keyof Parameters, 'path' | 'query'>> & { body?: JsonContent<Body> }
  : never;

export type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
  : never;
