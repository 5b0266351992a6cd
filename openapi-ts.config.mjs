export default {
  input: './server/openapi.json',
  output: 'vault-core/src/api/generated',
  plugins: ['zod', { name: 'orpc', validator: 'zod' }]
}
