import type { z } from 'zod';

/** One route of the API. The server's validation, the app's client and OpenAPI all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  response?: z.ZodType;
  /** Answers 201 in place of 200. */
  creates?: true;
}

export const endpoint = <const Definition extends Endpoint>(definition: Definition) => definition;

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RequestOf<E extends Endpoint> = {
  [P in Part & keyof E as E[P] extends z.ZodType ? P : never]: z.input<E[P]>;
};

/** What the server holds once the request is checked and tidied. */
export type InputOf<E extends Endpoint> = {
  [P in Part & keyof E as E[P] extends z.ZodType ? P : never]: z.output<E[P]>;
};

export type ResponseOf<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export const statusOf = ({ response, creates }: Endpoint): number =>
  creates ? 201 : response ? 200 : 204;

/** An endpoint's path with its parameters filled in. */
export const pathOf = ({ path }: Endpoint, params: Record<string, string> = {}): string =>
  path.replace(/:(\w+)/g, (_, key: string) => encodeURIComponent(params[key] ?? ''));
