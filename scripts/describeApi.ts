import * as z from 'zod';

import {
  type Route,
  type RouteName,
  addressOf,
  apiError,
  clientEvent,
  id,
  routes,
  serverEvent,
} from '@jobsite/core/protocol';

import manifest from '../package.json' with {type: 'json'};

type Direction = 'input' | 'output';

function schemaOf(schema: z.ZodType, io: Direction): z.core.JSONSchema.BaseSchema {
  const {$schema, ...rest} = z.toJSONSchema(schema, {
    io,
    override({jsonSchema}) {
      // The format says it in a word, where zod's pattern takes hundreds of characters.
      if (jsonSchema.format) delete jsonSchema.pattern;
      // A later version may add a field to any reply.
      delete jsonSchema.additionalProperties;
    },
  });
  return rest;
}

const json = (schema: object): object => ({'application/json': {schema}});

function parametersOf({call, query}: Route): object[] {
  const {properties = {}, required = []} = query ? schemaOf(query, 'input') : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  const inPath = {name: 'id', in: 'path', required: true, schema: schemaOf(id, 'input')};
  return call.includes(':id') ? [inPath, ...inQuery] : inQuery;
}

function successOf(name: RouteName): object {
  const {reply, file}: Route = routes[name];
  if (file) return {200: {description: 'The file', content: {[file]: {}}}};
  if (!reply) return {204: {description: 'Done'}};
  return {200: {description: 'Done', content: json(schemaOf(reply, 'output'))}};
}

function operationOf(name: RouteName): object {
  const route: Route = routes[name];
  return {
    operationId: name,
    summary: route.summary,
    security: route.open && [],
    parameters: parametersOf(route),
    requestBody: route.body && {required: true, content: json(schemaOf(route.body, 'input'))},
    responses: {...successOf(name), default: {$ref: '#/components/responses/Error'}},
  };
}

/** The text of docs/openapi.json, from core's route table. */
export function describeApi(): string {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of Object.keys(routes) as RouteName[]) {
    const {method, path} = addressOf(name, '{id}');
    (paths[path] ??= {})[method.toLowerCase()] = operationOf(name);
  }
  const document = {
    openapi: '3.1.0',
    info: {
      title: 'Jobsite Push Talk',
      version: manifest.version,
      description: 'The text messages of `GET /socket` are ClientEvent and ServerEvent.',
    },
    security: [{session: []}],
    paths,
    components: {
      securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      responses: {
        Error: {description: 'Refused or failed', content: json(schemaOf(apiError, 'output'))},
      },
      schemas: {
        ClientEvent: schemaOf(clientEvent, 'input'),
        ServerEvent: schemaOf(serverEvent, 'output'),
      },
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
