import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.yaml',
  output: {
    path: 'src/types/generated',
    // The generated client refers to DOM types that React Native does not declare.
    header: [
      '// @ts-nocheck',
      '// Generated from server/openapi.yaml by `npm run generate:api`.',
    ],
  },
  plugins: [
    '@hey-api/client-axios',
    'zod',
    { name: '@hey-api/sdk', validator: { response: 'zod' } },
  ],
});
