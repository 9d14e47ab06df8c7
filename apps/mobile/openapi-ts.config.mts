import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../server/openapi.json',
  output: { path: 'src/protocol', entryFile: false },
  logs: { file: false, level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    '@hey-api/typescript',
    { name: 'zod', requests: false },
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
    '@tanstack/react-query',
  ],
});
